import math
from typing import Any

from shapely import Point
from shapely.affinity import scale
from shapely.geometry import shape

BOUNDARY_MARGIN_M = 50
# On a sphere of the Earth's mean radius, which the app also uses.
METRES_PER_DEGREE = math.radians(6_371_008.8)


def is_inside_boundary(boundary: dict[str, Any], lat: float, lng: float) -> bool:
    """Return whether the position is in the GeoJSON `boundary`, or within the margin of an edge."""
    position = Point(lng, lat)
    # A flat projection centred on the position is accurate to centimetres at the margin.
    boundary_in_metres = scale(
        shape(boundary),
        xfact=METRES_PER_DEGREE * math.cos(math.radians(lat)),
        yfact=METRES_PER_DEGREE,
        origin=position,
    )
    return bool(boundary_in_metres.distance(position) <= BOUNDARY_MARGIN_M)
