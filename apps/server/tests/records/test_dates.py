from datetime import UTC, date, datetime, timedelta, timezone

import pytest

from graftline.records.rules import RuleError, check_not_future
from tests.support.items import build_child_create, build_update
from tests.support.sync import add_child, push_for_rejection, save_record

PAST_ONLY_FIELDS = [
    ("toxicities", "onsetDate"),
    ("toxicities", "resolvedDate"),
    ("scoreEntries", "assessedOn"),
    ("acuteAssessments", "date"),
    ("chronicAssessments", "date"),
]


def get_local_date(time, utc_offset_hours):
    return time.astimezone(timezone(timedelta(hours=utc_offset_hours))).date().isoformat()


@pytest.fixture
def future_date(clock):
    """The first date that has begun nowhere on Earth."""
    return get_local_date(clock.now + timedelta(days=1), 14)


@pytest.mark.parametrize("utc_offset_hours", [14, -11])
def test_todays_date_in_any_zone_is_stored_unchanged(admin_client, clock, patient, utc_offset_hours):
    today = get_local_date(clock.now, utc_offset_hours)

    assert add_child(admin_client, "toxicities", patient, onsetDate=today)["onsetDate"] == today


def test_date_is_in_the_future_until_it_begins_at_utc_plus_14():
    midnight = datetime(2027, 1, 9, 10, tzinfo=UTC)

    check_not_future("date", date(2027, 1, 10), midnight)
    with pytest.raises(RuleError):
        check_not_future("date", date(2027, 1, 10), midnight - timedelta(seconds=1))


@pytest.mark.parametrize(("table", "field"), PAST_ONLY_FIELDS)
def test_clinical_date_cannot_be_in_the_future(admin_client, patient, toxicity, future_date, table, field):
    item = build_child_create(table, toxicity if table == "scoreEntries" else patient, **{field: future_date})

    assert push_for_rejection(admin_client, item) == ("future_date", field)


@pytest.mark.parametrize("field", ["awareAt", "reportedAt"])
def test_serious_event_time_cannot_be_on_a_future_date(admin_client, toxicity, future_date, field):
    item = build_update(toxicity, **{field: f"{future_date}T00:00:00Z"})

    assert push_for_rejection(admin_client, item) == ("future_date", field)


def test_off_study_date_cannot_be_in_the_future(admin_client, patient, future_date):
    item = build_update(patient, offStudyDate=future_date, offStudyReason="Moving away")

    assert push_for_rejection(admin_client, item) == ("future_date", "offStudyDate")


def test_transplant_date_can_be_in_the_future(admin_client, patient, future_date):
    assert (
        save_record(admin_client, build_update(patient, transplantDate=future_date))["transplantDate"]
        == future_date
    )


def test_drug_can_start_in_the_future(admin_client, patient, future_date):
    assert add_child(admin_client, "drugCourses", patient, startDate=future_date)["startDate"] == future_date


@pytest.mark.parametrize(
    "value", ["0001-01-01", "9999-12-31", "2023-02-29", "20240310", "2024-03-10T00:00:00Z", 1710028800]
)
def test_date_must_be_a_plausible_calendar_date(admin_client, patient, value):
    item = build_update(patient, transplantDate=value)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "transplantDate")
