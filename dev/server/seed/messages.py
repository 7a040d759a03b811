from datetime import timedelta

from sqlmodel import col, select

from putlog.messages.models import Message
from putlog.requisitions.models import Requisition
from seed.people import AMAR, DALE, LUIS, PRIYA
from seed.site import DemoSite

# Each line holds the author, the age in minutes and the text.
SCAFFOLD_THREADS = {
    "scaffold-1": [
        (LUIS, 1560, "Pipefitters want another lift at bay 12 by Thursday."),
        (PRIYA, 1535, "Gear is issued. We are one swing gate short, so use a drop bar for now."),
        (DALE, 95, "Lift is based out. The opening at the east end is still barricaded."),
        (AMAR, 40, "Crane is booked for two. We will be off the top deck by half one."),
    ],
    "scaffold-3": [
        (LUIS, 2900, "Red tag is on while we move the hop-ups. Nobody goes up."),
        (PRIYA, 2870, "Thanks. I have told the permit office."),
    ],
    "scaffold-6": [(AMAR, 310, "Insulators are done on E-101. Can it go on hire to the painters?")],
}
REQUISITION_THREAD = [
    (DALE, 1400, "Is there room for a loading bay on the road side?"),
    (LUIS, 180, "Yes, but keep two metres clear of the hydrant."),
]


async def seed_messages(site: DemoSite) -> None:
    if not site.is_main:
        return
    threads = {("scaffold", parent_id): lines for parent_id, lines in SCAFFOLD_THREADS.items()}
    statement = (
        select(Requisition.id)
        .where(Requisition.project_id == site.project_id, Requisition.status == "approved")
        .order_by(col(Requisition.number))
        .limit(1)
    )
    for requisition_id in await site.writer.session.exec(statement):
        threads["requisition", requisition_id] = REQUISITION_THREAD
    messages = [
        Message(
            project_id=site.project_id,
            id=site.create_id(),
            parent_type=parent_type,
            parent_id=parent_id,
            author_id=author_id,
            text=text,
            at=site.now - timedelta(minutes=age_minutes),
            created_by=author_id,
            created_at=site.now - timedelta(minutes=age_minutes),
        )
        for (parent_type, parent_id), lines in threads.items()
        for author_id, age_minutes, text in lines
    ]
    await site.writer.save_all(sorted(messages, key=lambda message: message.at))
