from datetime import date

from pydantic import Field

from app.schemas.base import ApiModel, Instant
from app.schemas.sync import AnyRecord


class AiUsageRecord(ApiModel):
    local_date: date
    message_count: int


class ExportDocument(ApiModel):
    exported_at: Instant
    records: dict[str, list[AnyRecord | AiUsageRecord]] = Field(description="By record type")
