from typing import Literal

from windrow.core.schemas import Schema


class HealthResponse(Schema):
    status: Literal["ok"]
