from uuid import UUID

from pydantic import Field

from lintel.core.schemas import Schema

MAX_REPAIR_REQUEST_FINDING_COUNT = 500


class RepairRequestCreate(Schema):
    finding_ids: list[UUID] = Field(min_length=1, max_length=MAX_REPAIR_REQUEST_FINDING_COUNT)
    include_costs: bool = True
