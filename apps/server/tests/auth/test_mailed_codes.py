import re

import pytest

from graftline.auth.mailed_codes import generate_code, normalize_code


def test_code_is_three_groups_of_four_unambiguous_characters():
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}", generate_code())


@pytest.mark.parametrize(
    "entered_code",
    [
        "AB01-CD21-EF45",
        " ab01 cd21 ef45\n",
        "AB01\N{EN DASH}CD21\N{NO-BREAK SPACE}EF45",
        "ABoI-CD2l-EF45",
        "Code: AB01-CD21-EF45",
    ],
)
def test_code_is_accepted_as_people_type_or_paste_it(entered_code):
    assert normalize_code(entered_code) == "AB01CD21EF45"
