from typing import Literal

from putlog.records.schemas import RecordRead
from putlog.schemas import Latitude, Longitude, Name, ShortText


class MusterPointRead(RecordRead):
    name: Name
    kind: Literal["muster", "meeting"]
    location_description: ShortText
    lat: Latitude
    lng: Longitude
    is_active: bool
