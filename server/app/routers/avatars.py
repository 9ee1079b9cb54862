from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from app.dependencies import CurrentUserId, DatabaseDependency, SettingsDependency
from app.errors import NotFoundError
from app.schemas.users import UserRecord
from app.services.accounts import avatars
from app.services.accounts.avatar_images import encode_avatar

router = APIRouter(tags=["account"])

# Decoding a large image takes tens of megabytes, so only one upload is decoded at a time.
DECODE_LIMITER = CapacityLimiter(1)

# A new avatar gets a new URL.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


@router.put("/account/avatar")
async def upload_avatar(
    file: UploadFile,
    database: DatabaseDependency,
    settings: SettingsDependency,
    user_id: CurrentUserId,
) -> UserRecord:
    content = await to_thread.run_sync(encode_avatar, await file.read(), limiter=DECODE_LIMITER)
    avatar_url = await avatars.write_avatar_file(settings=settings, content=content)

    return await run_in_threadpool(
        avatars.replace_avatar, database, settings=settings, user_id=user_id, avatar_url=avatar_url
    )


@router.delete("/account/avatar")
def delete_avatar(
    database: DatabaseDependency, settings: SettingsDependency, user_id: CurrentUserId
) -> UserRecord:
    return avatars.replace_avatar(database, settings=settings, user_id=user_id, avatar_url=None)


@router.get(
    "/avatars/{avatar_id}.jpg",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_avatar(avatar_id: UUID, settings: SettingsDependency) -> FileResponse:
    avatar_url = avatars.build_avatar_url(avatar_id)
    path = avatars.get_avatar_path(settings=settings, avatar_url=avatar_url)
    if not path.is_file():
        raise NotFoundError(f"avatar_id={avatar_id} does not exist")
    return FileResponse(path, media_type="image/jpeg", headers=CACHE_HEADERS)
