"""Property-based tests, generated from the OpenAPI document: no input causes a 5xx."""

import json
import os
from functools import cache
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from putlog.openapi import build_openapi_document
from tests.support.site import create_id, create_site
from tests.support.valid_writes import add_references, build_valid_writes

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", 12))
DOCUMENT = build_openapi_document()
# Logging out would end the session that the other examples use.
OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if path != "/auth/logout"
]
EDGE_VALUES = st.sampled_from(
    [
        *("", "\x00", "\ud800", "../..", "'; --", "é" * 300, "status", "createdAt", "date", "at"),
        *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"),
        *("1970-01-01T00:00:00Z", "2199-12-31T23:59:59Z", "tag", "scaffold", "item"),
        *(-1, 0, 2**31, 2**63, 1e308, float("nan"), None, True, [], {}, [None]),
    ]
)


def resolve_reference(schema):
    name = schema.get("$ref", "").split("/")[-1]
    return DOCUMENT["components"]["schemas"].get(name, schema)


def inline_references(value):
    if isinstance(value, dict):
        return {key: inline_references(item) for key, item in resolve_reference(value).items()}
    return [inline_references(item) for item in value] if isinstance(value, list) else value


@cache
def create_value_strategy(schema_json):
    return from_schema(inline_references(json.loads(schema_json))) | EDGE_VALUES


def get_body_schemas(operation):
    content = operation.get("requestBody", {}).get("content", {})
    schema = content.get("application/json", {}).get("schema", {})
    return resolve_reference(schema).get("properties", {})


def draw_changes(data, schemas):
    """Draw values for up to three of the fields, so that most of a request stays valid."""
    names = data.draw(st.lists(st.sampled_from(sorted(schemas)), max_size=3)) if schemas else []
    return {
        name: data.draw(create_value_strategy(json.dumps(schemas[name])), label=name)
        for name in names
    }


def encode_url_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


@pytest.fixture(scope="module")
async def fuzz_target(app, http):
    site = await create_site(app, http)
    return await site.add_member("supervisor"), await add_references(site)


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    derandomize=True,
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_operation_returns_no_server_error(fuzz_target, method, path, operation, data):
    phone, colleague_id = fuzz_target
    entity = "muster-check-ins" if path.endswith("checkins") else path.split("/")[1]
    record = build_valid_writes(phone, colleague_id).get(entity, {})
    valid_values = {"projectId": phone.project_id, "id": create_id(), "key": "a", **record}
    if path.startswith("/projects"):
        valid_values["id"] = phone.project_id
    parameter_schemas = {
        parameter["name"]: parameter["schema"]
        for parameter in operation.get("parameters", [])
        if parameter["in"] != "header"
    }
    parameters = {name: valid_values[name] for name in parameter_schemas if name in valid_values}
    parameters |= draw_changes(data, parameter_schemas)
    encoded = {name: encode_url_value(value) for name, value in parameters.items()}
    query = "&".join(f"{name}={value}" for name, value in encoded.items())
    body = valid_values | draw_changes(data, get_body_schemas(operation))

    response = await phone.send(
        method,
        f"{path.format(**encoded)}?{query}",
        content=json.dumps(body),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code < 500


async def test_oversized_body_is_refused_before_all_of_it_is_read(crew):
    chunks = [bytes(256 * 1024)] * 100

    async def stream_body():
        while chunks:
            yield chunks.pop()

    response = await crew.send("PUT", "/hazard-assessments/a", content=stream_body())

    assert (response.status_code, len(chunks)) == (413, 95)
