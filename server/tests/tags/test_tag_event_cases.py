"""Runs the cases that the app's tests/tags/tagEvents.test.ts also runs."""

import json
from datetime import date
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from tests.support.site import create_site
from tests.support.tags import (
    add_scaffold,
    add_tag,
    add_template,
    build_change,
    build_inspection,
    fetch_record,
)

CASE_FILE = json.loads((Path(__file__).parents[3] / "tests/tags/tagEventCases.json").read_text())


def convert_keys(values):
    return {to_snake(name): value for name, value in values.items()}


async def send_event(phone, event):
    if event["type"] == "change":
        change = build_change(event["tagId"], event["colour"], **event)
        await phone.store("tag-status-changes", change)
    else:
        await phone.store("inspections", build_inspection(event["tagId"], event["result"], **event))


@pytest.mark.parametrize("case", CASE_FILE["cases"], ids=lambda case: case["name"])
async def test_events_give_the_expected_tags(app, http, case):
    site = await create_site(app, http, **convert_keys(CASE_FILE["project"]))
    phone = await site.add_member("supervisor")
    scaffold = await add_scaffold(site)
    await add_template(site)
    expiry = date.fromisoformat(CASE_FILE["initialExpiry"])
    for tag in case["tags"]:
        await add_tag(site, scaffold, expires_at=expiry, **convert_keys(tag))

    for event in case["events"]:
        await send_event(phone, event)

    for expected in case["expected"]:
        stored = await fetch_record(phone, "tags", expected["id"])
        assert {name: stored[name] for name in expected} == expected
