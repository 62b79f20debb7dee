import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

from graftline.mail.outgoing_mail import Attachment, OutgoingMail
from graftline.settings import Settings

SMTP_TIMEOUT_SECONDS = 60


class MailDeliveryError(Exception):
    """Names only the type and status of the failure, because an SMTP reply can quote addresses."""


def build_message(sender: str, mail: OutgoingMail, attachment: Attachment | None) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Graftline", sender))
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    if mail.reply_to is not None:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.text, cte="quoted-printable")
    if mail.html is not None:
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
    if attachment is not None:
        message.add_attachment(
            attachment.content, maintype="application", subtype="octet-stream", filename=attachment.file_name
        )
    return message


def open_connection(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_mail(settings: Settings, mail: OutgoingMail, attachment: Attachment | None = None) -> None:
    message = build_message(settings.mail_from, mail, attachment)
    try:
        with open_connection(settings) as connection:
            if settings.smtp_security == "starttls":
                # Without a context, smtplib does not verify the server's certificate.
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, settings.mail_from, [mail.recipient])
    except smtplib.SMTPResponseException as error:
        raise MailDeliveryError(f"{type(error).__name__}, status {error.smtp_code}") from None
    except OSError as error:
        raise MailDeliveryError(type(error).__name__) from None
