from datetime import date
from typing import Literal, Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, Name, RecordId, Timestamp

MAX_CRITERION_COUNT = 100

CompetencyResult = Literal["pass", "fail"]


class CompetencyTemplateRead(RecordRead):
    name: Name
    criteria: list[Name]
    validity_months: int
    is_active: bool


class CriterionAnswer(ApiModel):
    criterion: Name
    result: CompetencyResult


class CompetencyEvaluationFields(ApiModel):
    user_id: RecordId
    template_id: RecordId
    answers: list[CriterionAnswer] = Field(min_length=1, max_length=MAX_CRITERION_COUNT)
    result: CompetencyResult
    at: Timestamp
    expires_at: date | None = Field(description="The last valid date of a pass. Null for a fail.")
    note: LongText
    signature_uri: MediaKey


class CompetencyEvaluationWrite(CompetencyEvaluationFields, RecordWrite):
    @model_validator(mode="after")
    def check_result(self) -> Self:
        is_pass = self.result == "pass"
        if is_pass and any(answer.result == "fail" for answer in self.answers):
            raise ValueError("result must be fail when an answer is fail")
        if is_pass != (self.expires_at is not None):
            raise ValueError("expiresAt must be set when result is pass, and null otherwise")
        return self


class CompetencyEvaluationRead(CompetencyEvaluationFields, RecordRead):
    evaluator_id: RecordId
