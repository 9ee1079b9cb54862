from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import StreamingResponse

from app.dependencies import (
    CurrentUserId,
    DatabaseDependency,
    RealtimeDependency,
    SettingsDependency,
)
from app.schemas.export import ExportDocument
from app.services.accounts import deletion
from app.services.accounts.apple_tokens import revoke_orphaned_tokens
from app.services.accounts.export import stream_export

router = APIRouter(tags=["account"])

EXPORT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Disposition": 'attachment; filename="daytile-export.json"',
}


@router.get("/export", response_model=ExportDocument)
def export_account(database: DatabaseDependency, user_id: CurrentUserId) -> StreamingResponse:
    """Returns every record that the user can see, deleted ones that await erasure included."""
    chunks = stream_export(database, user_id=user_id)
    return StreamingResponse(chunks, media_type="application/json", headers=EXPORT_HEADERS)


@router.delete("/account", status_code=204)
def delete_account(
    database: DatabaseDependency,
    settings: SettingsDependency,
    realtime: RealtimeDependency,
    user_id: CurrentUserId,
    background_tasks: BackgroundTasks,
) -> None:
    """Also deletes the user's teams. Tasks that they created in other teams pass to the owner."""
    ended_session_ids = deletion.delete_account(database, settings=settings, user_id=user_id)
    realtime.disconnect_sessions(ended_session_ids)
    background_tasks.add_task(revoke_orphaned_tokens, database, settings)
