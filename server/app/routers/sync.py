from fastapi import APIRouter

router = APIRouter(prefix="/sync", tags=["sync"])
