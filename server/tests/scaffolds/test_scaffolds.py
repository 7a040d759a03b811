SCAFFOLD = {
    "name": "E-101",
    "area": "Unit 4",
    "workPackId": None,
    "lat": -27.4,
    "lng": 153.15,
    "heightM": 6,
    "lengthM": 4,
    "widthM": 2,
}


async def test_supervisor_can_change_a_registered_scaffold(supervisor):
    stored = await supervisor.store("scaffolds", SCAFFOLD)

    assert (await supervisor.store("scaffolds", {**stored, "heightM": 8}))["heightM"] == 8


async def test_crew_cannot_register_a_scaffold(crew):
    assert (await crew.put("scaffolds", SCAFFOLD)).status_code == 403


async def test_unknown_work_pack_is_refused(supervisor):
    response = await supervisor.put("scaffolds", {**SCAFFOLD, "workPackId": "WP-99999"})

    assert response.json()["code"] == "unknown_reference"
