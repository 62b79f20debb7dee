import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from graftline.mail.outgoing_mail import OutgoingMail
from graftline.mail.smtp import MailDeliveryError, send_mail
from graftline.settings import Settings
from tests.support.mail import get_mail_body, run_smtp_server

pytestmark = pytest.mark.usefixtures("settings")

MAIL = OutgoingMail("nurse@example.org", subject="Greeting", text="Grüße from the ward\n")
SERVER_OPTIONS_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def server_context(certificate_directory):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_directory / "certificate.pem", certificate_directory / "key.pem")
    return context


@pytest.fixture
def trusted_context(server_context, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    return server_context


@pytest.mark.parametrize(("security", "server_option"), SERVER_OPTIONS_BY_SECURITY.items())
def test_mail_is_delivered_over_tls(trusted_context, security, server_option):
    with run_smtp_server(**{server_option: trusted_context}) as server:
        send_mail(Settings(smtp_port=server.port, smtp_security=security), MAIL)

        assert get_mail_body(server.receive_message()) == MAIL.text


@pytest.mark.parametrize(("security", "server_option"), SERVER_OPTIONS_BY_SECURITY.items())
def test_untrusted_certificate_is_refused(server_context, security, server_option):
    with (
        run_smtp_server(**{server_option: server_context}) as server,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_mail(Settings(smtp_port=server.port, smtp_security=security), MAIL)


def test_server_without_tls_is_refused_by_default(monkeypatch):
    monkeypatch.delenv("GRAFTLINE_SMTP_SECURITY")

    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_mail(Settings(), MAIL)


def test_configured_credentials_are_sent(trusted_context):
    logins = []

    def record_login(_server, _session, _envelope, _mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    with run_smtp_server(tls_context=trusted_context, authenticator=record_login) as server:
        settings = Settings(
            smtp_port=server.port, smtp_security="starttls", smtp_username="mailer", smtp_password="secret"
        )
        send_mail(settings, MAIL)

    assert logins == [(b"mailer", b"secret")]
