from typing import Annotated, Literal

from pydantic import Field

from putlog.schemas import ApiModel

# GeoJSON order: longitude, latitude, and an optional altitude.
Position = Annotated[list[float], Field(min_length=2, max_length=3)]
Ring = Annotated[list[Position], Field(min_length=4)]


class Polygon(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]


class ProjectRead(ApiModel):
    id: str
    revision: int
    name: str
    time_zone: str
    boundary: Polygon | MultiPolygon
    auto_sign_out: bool
    inspection_interval_days: int
    company_ids: list[str]
    shift_defined: bool
    checklist_template_ids: list[str]


class ProjectRevisions(ApiModel):
    # The highest revision of "projects" and of each entity that the caller may read.
    revisions: dict[str, int]
    # Changes when the caller's projects or permissions do; the phone then reloads /auth/me.
    access_hash: str
