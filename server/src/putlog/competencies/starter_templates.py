"""The competency templates that a new project starts with."""

from putlog.competencies.models import CompetencyTemplate


def build_starter_templates(project_id: str) -> list[CompetencyTemplate]:
    return [
        CompetencyTemplate(
            project_id=project_id,
            id="ringlock",
            name="Ringlock",
            validity_months=24,
            criteria=[
                "Names the components and rejects damaged ones",
                "Sets out and levels the base",
                "Drives every wedge home",
                "Fits bracing and ties to the design",
                "Decks out with guardrails and toe boards",
                "Dismantles in a safe order",
            ],
        ),
        CompetencyTemplate(
            project_id=project_id,
            id="tube-and-coupler",
            name="Tube and coupler",
            validity_months=24,
            criteria=[
                "Chooses the right coupler for each joint",
                "Keeps standards plumb and ledgers level",
                "Staggers joints and tightens couplers correctly",
                "Fits bracing and ties to the design",
                "Dismantles in a safe order",
            ],
        ),
        CompetencyTemplate(
            project_id=project_id,
            id="working-at-height",
            name="Working at height",
            validity_months=12,
            criteria=[
                "Inspects and fits a harness",
                "Chooses a sound anchor point",
                "Stays tied off while moving",
                "Explains the rescue plan",
            ],
        ),
        CompetencyTemplate(
            project_id=project_id,
            id="competent-inspector",
            name="Competent inspector",
            validity_months=12,
            criteria=[
                "Checks a scaffold against its design",
                "Finds faults in footings, ties and bracing",
                "Explains duty ratings and tag colours",
                "Takes an unsafe scaffold out of use",
                "Writes a complete inspection report",
            ],
        ),
    ]
