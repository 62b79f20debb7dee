import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

# The check digit is computed as if the NPI were a card number with this issuer prefix.
NPI_ISSUER_PREFIX = "80840"


def has_valid_luhn_digit(digits: str) -> bool:
    total = 0
    for index, digit in enumerate(reversed(digits)):
        value = int(digit) * 2 if index % 2 else int(digit)
        total += value - 9 if value > 9 else value
    return total % 10 == 0


def parse_npi(text: str) -> str:
    npi = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"[0-9]{10}", npi):
        raise ValueError("npi must have 10 digits")
    if not has_valid_luhn_digit(NPI_ISSUER_PREFIX + npi):
        raise ValueError("npi has an incorrect check digit")
    return npi


Npi = Annotated[str, StringConstraints(max_length=32), AfterValidator(parse_npi)]
