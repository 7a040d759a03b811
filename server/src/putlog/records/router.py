"""The list, get and PUT routes, built once for every entity."""

from typing import Annotated, Any

from fastapi import APIRouter, Depends, Header, Query, Response
from pydantic import Field

from putlog.accounts.dependencies import CurrentCaller
from putlog.database import RequestSession
from putlog.errors import ApiError
from putlog.records.entity import AnyEntity, WritableEntity
from putlog.records.reading import build_range_filter, get_readable_record, list_records
from putlog.records.schemas import Page, RecordWrite
from putlog.records.writing import apply_write
from putlog.schemas import ApiModel, RecordId, Revision, ShortText

MAX_PAGE_SIZE = 5000

IdempotencyKey = Annotated[RecordId, Header(alias="Idempotency-Key")]
ProjectIdQuery = Annotated[RecordId, Query(alias="projectId")]


class ListQuery(ApiModel):
    project_id: RecordId
    since: Revision = 0
    limit: int = Field(default=1000, ge=1, le=MAX_PAGE_SIZE)
    recent: bool = Field(default=False, description="Limit history to the first-pull window.")
    status: ShortText | None = Field(default=None, description="Filter by the status field.")
    filter_field: ShortText | None = None
    filter_from: ShortText = ""
    filter_to: ShortText = ""


async def check_sync_epoch(
    caller: CurrentCaller,
    expected_epoch: Annotated[ShortText | None, Header(alias="If-Sync-Epoch")] = None,
) -> None:
    """Refuse a write from a phone that must first resend what a restore has removed."""
    if expected_epoch not in (None, caller.sync_epoch):
        detail = f"If-Sync-Epoch is not the current epoch, {caller.sync_epoch}"
        raise ApiError(412, "sync_epoch_changed", detail)


def create_entity_router(entity: AnyEntity) -> APIRouter:
    router = APIRouter(prefix=f"/{entity.name}", tags=[entity.name])
    add_read_routes(router, entity)
    if isinstance(entity, WritableEntity):
        add_put_route(router, entity)
    return router


def add_read_routes(router: APIRouter, entity: AnyEntity) -> None:
    table_name = entity.table.__tablename__
    page_schema = Page.__class_getitem__(entity.read_schema)

    @router.get("", name=f"list_{table_name}", response_model=page_schema)
    async def list_entity(
        query: Annotated[ListQuery, Query()],
        caller: CurrentCaller,
        session: RequestSession,
    ) -> Response:
        member = caller.get_member(query.project_id)
        filters = []
        if query.status is not None:
            filters.append(build_range_filter(entity, "status", query.status, query.status))
        if query.filter_field is not None:
            filters.append(
                build_range_filter(entity, query.filter_field, query.filter_from, query.filter_to)
            )
        page = await list_records(
            session,
            entity,
            member,
            since=query.since,
            limit=query.limit,
            is_recent_only=query.recent,
            filters=filters,
        )
        return Response(page.serialize_page(), media_type="application/json")

    @router.get("/{id}", name=f"get_{table_name}", response_model=entity.read_schema)
    async def get_entity_record(
        id: RecordId, project_id: ProjectIdQuery, caller: CurrentCaller, session: RequestSession
    ) -> Any:
        return await get_readable_record(session, entity, caller.get_member(project_id), id)


def add_put_route(router: APIRouter, entity: WritableEntity[Any, Any]) -> None:
    async def put_entity_record(
        id: RecordId,
        payload: RecordWrite,
        idempotency_key: IdempotencyKey,
        caller: CurrentCaller,
        session: RequestSession,
    ) -> Any:
        record = await apply_write(session, caller, entity, id, idempotency_key, payload)
        await session.commit()
        return record

    # FastAPI reads the request model from the annotation, which differs for each entity.
    put_entity_record.__annotations__["payload"] = entity.write_schema
    router.put(
        "/{id}",
        name=f"put_{entity.table.__tablename__}",
        response_model=entity.read_schema,
        dependencies=[Depends(check_sync_epoch)],
    )(put_entity_record)
