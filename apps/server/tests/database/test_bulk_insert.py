from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import JSON, BigInteger, Boolean, Column, Date, MetaData, Numeric, String, Table, select
from sqlalchemy.exc import DataError

from graftline.database.bulk_insert import insert_rows
from graftline.database.columns import UtcDateTime

samples = Table(
    "samples",
    MetaData(),
    Column("text", String(8)),
    Column("count", BigInteger),
    Column("flag", Boolean),
    Column("dose", Numeric(11, 4)),
    Column("date", Date),
    Column("time", UtcDateTime),
    Column("document", JSON),
    prefixes=["TEMPORARY"],
    mysql_charset="utf8mb4",
)
EMPTY_ROW = dict.fromkeys(samples.columns.keys())


@pytest.fixture
def connection(engine):
    with engine.begin() as connection:
        samples.create(connection)
        yield connection
        samples.drop(connection)


def round_trip_value(connection, column_name, value):
    insert_rows(connection, samples, [EMPTY_ROW | {column_name: value}])
    return connection.scalar(select(samples.c[column_name]))


@pytest.mark.parametrize("text", ["", "null", "true", "007", '"a"', "[1,  2]", "'\\%s\n", "é語🩺", " Z "])
def test_text_is_stored_unchanged(connection, text):
    assert round_trip_value(connection, "text", text) == text


@pytest.mark.parametrize(
    ("column_name", "value"),
    [
        ("count", 2**53 + 1),
        ("flag", True),
        ("flag", False),
        ("date", date(2024, 2, 29)),
        ("time", datetime(2024, 2, 29, tzinfo=UTC)),
        ("time", datetime(2024, 2, 29, 23, 59, 59, 999_999, tzinfo=UTC)),
        ("document", {"giTract": 1, "skin": None}),
    ],
)
def test_value_is_stored_unchanged(connection, column_name, value):
    assert round_trip_value(connection, column_name, value) == value


@pytest.mark.parametrize("dose", ["0.0001", "1.005", "999999.9999"])
def test_float_is_stored_as_its_decimal(connection, dose):
    assert round_trip_value(connection, "dose", float(dose)) == Decimal(dose)


@pytest.mark.parametrize("column_name", EMPTY_ROW)
def test_none_is_stored_as_null(connection, column_name):
    assert round_trip_value(connection, column_name, None) is None


def test_text_that_is_too_long_is_refused(connection):
    with pytest.raises(DataError):
        round_trip_value(connection, "text", "123456789")


def test_rows_that_exceed_one_packet_are_all_stored(connection):
    # PyMySQL sends these 35 MB as hex, which is over MySQL's default limit of 64 MB.
    rows = [EMPTY_ROW | {"count": index, "document": ["x" * 5000]} for index in range(7001)]

    insert_rows(connection, samples, rows)

    assert sorted(connection.scalars(select(samples.c["count"]))) == list(range(7001))
