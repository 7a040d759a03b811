"""The checklists that a new project starts with, one for each target type."""

from putlog.inspections.models import ChecklistTemplate

# By target type: the checklist's name, and its items by section.
STARTER_CHECKLISTS = {
    "tag": (
        "Scaffold inspection",
        {
            "Base": [
                "Footings firm, with sole boards and base plates",
                "Base jacks within their extension limit",
            ],
            "Structure": [
                "Standards plumb and undamaged",
                "Ledgers level and secure",
                "Transoms in place and secure",
                "Ties in place, with none removed",
                "Bracing complete",
                "Couplers and wedges tight",
            ],
            "Platforms": [
                "Decks fully planked and secured",
                "Toe boards on all open sides",
                "Top and mid rails in place",
                "Decks clear and not overloaded",
            ],
            "Access": ["Ladders and stairs secure", "Gates close, and each entry has a tag"],
        },
    ),
    "ppe": (
        "Harness and PPE check",
        {
            "Condition": [
                "Label readable and in date",
                "No cuts, burns or chemical damage",
                "Stitching intact",
            ],
            "Hardware": [
                "Buckles and D-rings undamaged",
                "Hooks close and lock",
                "Energy absorber not deployed",
            ],
        },
    ),
    "vehicle": (
        "Vehicle walk-around",
        {
            "Outside": [
                "Tyres and wheel nuts sound",
                "Lights and beacon work",
                "No fluid leaks",
                "Load and restraints secure",
            ],
            "Cab": [
                "Brakes and steering work",
                "Horn and reversing alarm work",
                "Seat belts, mirrors and glass sound",
                "Extinguisher on board and in date",
            ],
        },
    ),
    "equipment": (
        "Equipment pre-use check",
        {
            "Condition": [
                "Load rating and test date readable",
                "No cracks, bends or corrosion",
                "Ropes, chains and leads undamaged",
            ],
            "Operation": ["Guards and safety catches in place", "Moving parts run freely"],
        },
    ),
}


def build_starter_checklists(project_id: str) -> list[ChecklistTemplate]:
    """Return unsaved templates, with the ids `checklist-<target type>`."""
    return [
        ChecklistTemplate(
            project_id=project_id,
            id=f"checklist-{target_type}",
            name=name,
            target_type=target_type,
            items=[
                {"id": f"{section.lower()}-{number}", "section": section, "text": text}
                for section, texts in sections.items()
                for number, text in enumerate(texts, start=1)
            ],
        )
        for target_type, (name, sections) in STARTER_CHECKLISTS.items()
    ]
