from datetime import timedelta

from putlog.competencies.models import CompetencyEvaluation, CompetencyTemplate
from putlog.competencies.starter_templates import build_starter_templates
from putlog.people.models import Person
from seed.people import AMAR, DALE, LUIS, PRIYA
from seed.site import DemoSite

DAYS_PER_MONTH = 30.4
# The days until expiry of each demo person's competencies. A negative value has expired.
NAMED_COMPETENCIES = {
    PRIYA: {"competent-inspector": 240},
    DALE: {"ringlock": 410, "working-at-height": 19},
    AMAR: {"ringlock": 520, "tube-and-coupler": 300, "working-at-height": -12},
}
CREW_SHARE_BY_TEMPLATE = {"ringlock": 0.25, "tube-and-coupler": 0.1, "working-at-height": 0.35}


def choose_competencies(site: DemoSite, person: Person) -> dict[str, int]:
    if person.id in NAMED_COMPETENCIES:
        return NAMED_COMPETENCIES[person.id]
    if "supervisor" in person.role_ids:
        return {"competent-inspector": site.random.randint(20, 340)}
    return {
        template_id: site.random.randint(-15, 200)
        for template_id, share in CREW_SHARE_BY_TEMPLATE.items()
        if person.crew_id and site.random.random() < share
    }


def build_evaluation(
    site: DemoSite, person: Person, template: CompetencyTemplate, remaining_days: int
) -> CompetencyEvaluation:
    evaluator_id = LUIS if person.id == PRIYA else PRIYA
    validity = timedelta(days=round(template.validity_months * DAYS_PER_MONTH))
    at = site.get_datetime(remaining_days - validity.days, 10)
    return CompetencyEvaluation(
        project_id=site.project_id,
        id=f"evaluation-{person.employee_number}-{template.id}",
        created_by=evaluator_id,
        created_at=at,
        user_id=person.id,
        evaluator_id=evaluator_id,
        template_id=template.id,
        answers=[{"criterion": criterion, "result": "pass"} for criterion in template.criteria],
        result="pass",
        at=at,
        expires_at=site.get_date(remaining_days),
        signature_uri=site.create_media_key("sig"),
    )


async def seed_competencies(site: DemoSite) -> None:
    templates = {template.id: template for template in build_starter_templates(site.project_id)}
    await site.writer.save_all(list(templates.values()))
    if not site.is_main:
        return
    evaluations = [
        build_evaluation(site, person, templates[template_id], remaining_days)
        for person in site.people
        for template_id, remaining_days in choose_competencies(site, person).items()
    ]
    await site.writer.save_all(evaluations)
    for evaluation in evaluations:
        await site.attach_signature(evaluation, evaluation.signature_uri)
