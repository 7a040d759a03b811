import pytest

from putlog.attendance.boundary import is_inside_boundary
from tests.support.site import BOUNDARY

# At latitude -27.4, 0.0001 degrees of longitude is 9.87 m, and of latitude 11.12 m.
HOLE = [[153.148, -27.402], [153.152, -27.402], [153.152, -27.398], [153.148, -27.398]]
SECOND_AREA = [[153.17, -27.41], [153.18, -27.41], [153.18, -27.4], [153.17, -27.4]]
WITH_HOLE = {"type": "Polygon", "coordinates": [*BOUNDARY["coordinates"], [*HOLE, HOLE[0]]]}
TWO_AREAS = {
    "type": "MultiPolygon",
    "coordinates": [BOUNDARY["coordinates"], [[*SECOND_AREA, SECOND_AREA[0]]]],
}


@pytest.mark.parametrize(
    ("boundary", "lat", "lng", "expected"),
    [
        pytest.param(BOUNDARY, -27.4, 153.15, True, id="centre"),
        pytest.param(BOUNDARY, -27.4, 153.1555, True, id="49 m east"),
        pytest.param(BOUNDARY, -27.4, 153.15552, False, id="51 m east"),
        pytest.param(BOUNDARY, -27.39456, 153.15, True, id="49 m north"),
        pytest.param(BOUNDARY, -27.39454, 153.15, False, id="51 m north"),
        pytest.param(BOUNDARY, 90, -180, False, id="pole"),
        pytest.param(WITH_HOLE, -27.4, 153.15, False, id="centre of a hole"),
        pytest.param(WITH_HOLE, -27.4, 153.1483, True, id="30 m into a hole"),
        pytest.param(TWO_AREAS, -27.405, 153.175, True, id="second polygon"),
        pytest.param(TWO_AREAS, -27.403, 153.162, False, id="between polygons"),
    ],
)
def test_is_inside_boundary(boundary, lat, lng, expected):
    assert is_inside_boundary(boundary, lat, lng) is expected
