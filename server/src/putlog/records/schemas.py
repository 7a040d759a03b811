from typing import Generic, TypeVar

from putlog.schemas import ApiModel, RecordId, Revision, Timestamp

ItemT = TypeVar("ItemT")


class RecordRead(ApiModel):
    """Base of response models. Each field must be a column of the entity's table."""

    id: RecordId
    project_id: RecordId
    revision: Revision
    created_by: RecordId | None
    created_at: Timestamp


class RecordWrite(ApiModel):
    """Base of request models. Unknown fields, such as derived values, are ignored."""

    project_id: RecordId
    base_revision: Revision | None = None
    # The device clock when the user submitted the record, and when this request left.
    device_time: Timestamp | None = None
    sent_at: Timestamp | None = None


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    cursor: int
    has_more: bool
