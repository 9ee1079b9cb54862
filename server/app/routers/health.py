from typing import Literal

from fastapi import APIRouter

from app.schemas.base import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


# NetInfo probes reachability with HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")
