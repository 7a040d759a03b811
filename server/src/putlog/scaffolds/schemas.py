from typing import Annotated

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, Latitude, Longitude, Name, RecordId, ShortText

Metres = Annotated[float, Field(gt=0, le=500)]


class ScaffoldFields(ApiModel):
    name: Name
    area: ShortText
    work_pack_id: RecordId | None
    lat: Latitude
    lng: Longitude
    height_m: Metres
    length_m: Metres
    width_m: Metres


class ScaffoldRead(ScaffoldFields, RecordRead):
    pass


class ScaffoldWrite(ScaffoldFields, RecordWrite):
    pass
