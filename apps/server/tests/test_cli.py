import json
import os
import re

import pytest

from graftline import cli
from tests.support.tcp_proxy import run_tcp_proxy


@pytest.fixture
def empty_environment(monkeypatch):
    for name in list(os.environ):
        if name.startswith("GRAFTLINE_"):
            monkeypatch.delenv(name)


def get_exit_message(command):
    with pytest.raises(SystemExit) as exit_info:
        cli.main([command])
    return str(exit_info.value)


@pytest.mark.usefixtures("empty_environment")
@pytest.mark.parametrize("command", ["serve", "worker", "migrate"])
def test_missing_settings_are_named_on_one_line(command):
    [line] = get_exit_message(command).splitlines()

    assert re.findall(r"GRAFTLINE_(\w+)", line) == [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "SMTP_HOST",
        "MAIL_FROM",
        "LINK_REQUEST_RECIPIENT",
    ]


@pytest.mark.usefixtures("settings")
@pytest.mark.parametrize(
    ("name", "value"),
    [("GRAFTLINE_SECRET_KEY", "private"), ("GRAFTLINE_DATABASE_URL", "postgres://user:private@127.0.0.1/db")],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = get_exit_message("migrate")

    assert name in message
    assert "private" not in message


def test_unreachable_database_is_reported_on_one_line(settings, monkeypatch):
    with run_tcp_proxy(settings.database_url) as proxy:
        proxy.is_available = False
        monkeypatch.setenv("GRAFTLINE_DATABASE_URL", proxy.url)

        assert re.fullmatch(r"Database error: .+", get_exit_message("migrate"))


@pytest.mark.usefixtures("empty_environment")
def test_openapi_needs_no_settings(capsys):
    cli.main(["openapi"])

    assert json.loads(capsys.readouterr().out)["paths"]["/auth/login"]["post"]["operationId"] == "signIn"
