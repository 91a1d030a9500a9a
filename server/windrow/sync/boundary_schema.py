from typing import Annotated, Literal, Self

import shapely
from pydantic import Field, model_validator

from windrow.core.limits import MAX_BOUNDARY_VERTEX_COUNT
from windrow.core.schemas import Schema
from windrow.sync.attribute_types import Latitude, Longitude

Ring = Annotated[list[tuple[Longitude, Latitude]], Field(min_length=4, fail_fast=True)]


class Boundary(Schema):
    """A GeoJSON Polygon: the outer ring, then its holes."""

    type: Literal["Polygon"]
    coordinates: Annotated[list[Ring], Field(min_length=1, fail_fast=True)]

    @model_validator(mode="after")
    def check_rings(self) -> Self:
        vertex_count = sum(len(ring) - 1 for ring in self.coordinates)
        if vertex_count > MAX_BOUNDARY_VERTEX_COUNT:
            raise ValueError(f"boundary has {vertex_count} vertices; the limit is {MAX_BOUNDARY_VERTEX_COUNT}")
        for ring_index, ring in enumerate(self.coordinates):
            if ring[0] != ring[-1]:
                raise ValueError(f"ring {ring_index} is not closed")
            if not shapely.is_simple(shapely.linearrings(ring)):
                raise ValueError(f"ring {ring_index} crosses itself")
        return self
