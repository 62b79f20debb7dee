"""The part of the CTCAE catalog that the server enforces. `npm run generate` writes its data file."""

from importlib.resources import files

from pydantic import TypeAdapter

from graftline.errors import ErrorCode
from graftline.records.rules import RuleError
from graftline.schemas import ApiModel


class TermRules(ApiModel):
    grades: frozenset[int]
    requires_verbatim_term: bool


TERM_RULES_BY_VERSION = TypeAdapter(dict[str, dict[str, TermRules]]).validate_json(
    files("graftline.records").joinpath("ctcae_grades.generated.json").read_bytes()
)


def get_term_rules(ctcae_version: str, term_code: str) -> TermRules:
    term_rules = TERM_RULES_BY_VERSION[ctcae_version].get(term_code)
    if term_rules is None:
        raise RuleError(ErrorCode.UNKNOWN_TERM, "termCode", f"must be a term of CTCAE {ctcae_version}")
    return term_rules
