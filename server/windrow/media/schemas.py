from uuid import UUID

from windrow.core.schemas import Schema


class MediaResponse(Schema):
    id: UUID
    url: str
