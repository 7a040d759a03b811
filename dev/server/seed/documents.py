"""Invented HSE documents as real PDFs, and a week of briefings and talks with signatures."""

import io
from datetime import datetime, timedelta

from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import PageBreak, Paragraph, SimpleDocTemplate

from putlog.documents.models import Document, DocumentSignature
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

# Each document's id, title, and pages. A page is a heading and its points.
HSE_DOCUMENTS = {
    ("rescue-plan", "Rescue plan"): {
        "When someone is suspended in a harness": [
            "Raise the alarm on radio channel 1. Give the scaffold's name and the lift.",
            "Stop all work on the scaffold and clear the area below it.",
            "Keep the person talking, and tell them to use their relief straps.",
            "Two trained rescuers take the kit from the crew store and tie off above.",
            "Lower the person to the nearest full deck, or to the ground.",
        ],
        "After the rescue": [
            "Hand the person to the site medic, even if they feel well.",
            "Red-tag the scaffold, and quarantine the harness and lanyard.",
            "The supervisor reports the fall to the control room before the shift ends.",
        ],
    },
    ("site-rules", "Site induction and rules"): {
        "Every shift": [
            "Sign in before you pass the gate, and sign out when you leave.",
            "Wear a helmet with a chin strap, glasses, gloves, boots and a gas monitor.",
            "Do a hazard assessment before each task.",
        ],
        "Alarms": [
            "On a continuous siren, make your work safe and walk to a muster point.",
            "In a gas release, check the windsock and walk across the wind.",
        ],
    },
    ("working-at-height", "Working at height procedure"): {
        "Before you climb": [
            "Read the tag. Never use a scaffold with a red tag, an expired tag or no tag.",
            "Inspect your harness and both lanyards.",
            "Tether every tool, and barricade the drop zone.",
        ],
    },
    ("h2s", "H2S emergency response"): {
        "If your monitor sounds": [
            "Put on your escape set and leave across the wind.",
            "Do not go back for anyone. Call the control room on channel 1.",
        ],
    },
}
# Kind, topic, notes, leader, crew, day offset, and how many attendees have yet to sign.
TALKS = [
    (
        "toolbox",
        "Dropped objects",
        "A swivel fell from bay 9 last week. Tether every tool, bag loose fittings, "
        "and keep the drop zone barricaded until the lift is boarded out.",
        PRIYA,
        "crew-1",
        0,
        5,
    ),
    (
        "briefing",
        "Pre-start: Unit 4 pipe rack",
        "The crane is lifting over bay 12 from 10:00. Stay out of the swing radius.",
        LUIS,
        "crew-2",
        0,
        0,
    ),
    ("briefing", "Pre-start: Exchanger E-101", "Deck out lifts 2 and 3.", PRIYA, "crew-1", -1, 0),
    ("toolbox", "Harness rescue", "We walked through the rescue plan.", LUIS, "crew-2", -3, 2),
    ("toolbox", "Heat stress", "Drink every 20 minutes. Rest in shade.", PRIYA, "crew-1", -6, 0),
]


def render_pdf(title: str, pages: dict[str, list[str]]) -> bytes:
    styles = getSampleStyleSheet()
    point_style = styles["BodyText"].clone("Point", fontSize=15, leading=21, spaceAfter=8)
    flowables = [
        Paragraph(title, styles["Title"]),
        Paragraph("Invented for the Putlog demo. Not for use on a real site.", styles["Italic"]),
    ]
    for heading, points in pages.items():
        flowables.append(Paragraph(heading, styles["Heading1"]))
        for number, point in enumerate(points, start=1):
            flowables.append(Paragraph(f"{number}. {point}", point_style))
        flowables.append(PageBreak())
    output = io.BytesIO()
    SimpleDocTemplate(output, pagesize=A4, title=title).build(flowables)
    return output.getvalue()


async def seed_signatures(
    site: DemoSite, document: Document, user_ids: list[str], start: datetime
) -> None:
    signatures = [
        DocumentSignature(
            project_id=site.project_id,
            id=site.create_id(),
            document_id=document.id,
            user_id=user_id,
            at=min(start + timedelta(seconds=20 * index), site.now),
            signature_uri=site.create_media_key("sig"),
            created_by=document.created_by or user_id,
            created_at=start,
        )
        for index, user_id in enumerate(user_ids)
    ]
    await site.writer.save_all(signatures)
    for signature in signatures:
        await site.attach_signature(signature, signature.signature_uri)


async def seed_hse_documents(site: DemoSite) -> None:
    for index, ((document_id, title), pages) in enumerate(HSE_DOCUMENTS.items()):
        content = render_pdf(title, pages)
        file_key = site.create_media_key("pdf")
        document = Document(
            project_id=site.project_id,
            id=document_id,
            kind="hse",
            title=title,
            date=site.get_date(-9 - 20 * index),
            file_key=file_key,
            file_byte_count=len(content),
        )
        await site.writer.save(document)
        await site.attach_file(document, file_key, content)
        if document_id == "site-rules":
            signer_ids = [p.id for p in site.people if p.has_login]
            await seed_signatures(site, document, signer_ids, site.get_datetime(-8, 6, 30))


async def seed_documents(site: DemoSite) -> None:
    if not site.is_main:
        return
    await seed_hse_documents(site)
    for index, talk in enumerate(TALKS):
        kind, title, notes, leader_id, crew_id, day_offset, unsigned_count = talk
        held_at = site.get_datetime(day_offset, 7, 2)
        attendee_ids = [p.id for p in site.people if p.crew_id == crew_id and p.id != leader_id]
        document = Document(
            project_id=site.project_id,
            id=f"talk-{index + 1}",
            kind=kind,
            title=title,
            date=site.get_date(day_offset),
            notes=notes,
            attendee_ids=attendee_ids,
            attached_document_id="working-at-height" if index == 0 else None,
            created_by=leader_id,
            created_at=held_at,
        )
        await site.save_as(leader_id, held_at, document)
        await seed_signatures(site, document, attendee_ids[unsigned_count:], held_at)
