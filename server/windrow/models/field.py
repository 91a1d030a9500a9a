from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from windrow.models.base import AreaColumn, NameColumn, SyncedModel, build_change_index, build_foreign_key
from windrow.models.enums import AreaSource


class Field(SyncedModel):
    __tablename__ = "fields"
    __table_args__ = (
        build_change_index(),
        build_foreign_key("customer_id", "customers"),
        CheckConstraint("area_ha >= 0", name="area_ha"),
        CheckConstraint("abs(centroid_lat) <= 90 AND abs(centroid_lng) <= 180", name="centroid"),
        CheckConstraint("boundary IS NOT NULL OR area_source = 'manual'", name="computed_area_has_boundary"),
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[NameColumn]
    # JSON is stored as text, which a pull copies. JSONB would format every coordinate again.
    boundary: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True), deferred=True)
    area_ha: Mapped[AreaColumn]
    area_source: Mapped[AreaSource]
    centroid_lat: Mapped[float]
    centroid_lng: Mapped[float]
