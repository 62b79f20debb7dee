import pytest

from tests.support.items import BLANK_ORGAN_SCORES, build_child_create
from tests.support.sync import pull_records, push_for_rejection, push_items


@pytest.mark.parametrize(
    ("table", "field", "valid_values", "invalid_values"),
    [
        ("acuteAssessments", "skinBsaPct", [None, 0, 100], [-1, 101, 12.5]),
        ("acuteAssessments", "bilirubinMgDl", [None, 0, 0.01, 50], [-0.01, 50.01, 3.005]),
        ("acuteAssessments", "stoolMlDay", [None, 0, 10_000], [-1, 10_001]),
        ("acuteAssessments", "pediatricWeightKg", [None, 1, 12.35, 150], [0.99, 150.01, 12.345]),
        ("acuteAssessments", "skinStage", [None, 0, 4], [-1, 5]),
        ("acuteAssessments", "overallGrade", [0, 4], [None, -1, 5]),
        ("acuteAssessments", "criteria", ["seattle", "magic"], [None, "glucksberg"]),
        ("chronicAssessments", "fev1Pct", [None, 5, 200], [4, 201]),
        ("chronicAssessments", "severity", ["none", "severe"], [None, "critical"]),
        ("chronicAssessments", "nonGvhdOrgans", [[], ["skin", "giTract"]], [["heart"], ["skin", "skin"]]),
    ],
)
def test_only_values_in_range_are_stored(admin_client, patient, table, field, valid_values, invalid_values):
    items = [build_child_create(table, patient, **{field: value}) for value in valid_values + invalid_values]

    push_items(admin_client, *items)

    assert [record[field] for record in pull_records(admin_client, table)] == valid_values


def test_acute_assessment_needs_one_organ_stage(admin_client, patient):
    item = build_child_create("acuteAssessments", patient, skinStage=None, liverStage=None, giStage=None)

    assert push_for_rejection(admin_client, item) == ("empty_assessment", "overallGrade")


def test_chronic_assessment_needs_one_organ_score(admin_client, patient):
    item = build_child_create("chronicAssessments", patient, scores=BLANK_ORGAN_SCORES)

    assert push_for_rejection(admin_client, item) == ("empty_assessment", "scores")


@pytest.mark.parametrize(
    "scores", [{"skin": 1}, BLANK_ORGAN_SCORES | {"skin": 4}, BLANK_ORGAN_SCORES | {"heart": 1}]
)
def test_scores_have_exactly_the_eight_organs_from_0_to_3(admin_client, patient, scores):
    item = build_child_create("chronicAssessments", patient, scores=scores)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "scores")
