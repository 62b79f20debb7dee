from html import escape
from urllib.parse import urlencode

from graftline.mail.outgoing_mail import OutgoingMail
from graftline.team.models import Invitation

INVITATION_LIFETIME_DAYS = 7

INVITATION_TEXT = """\
{inviter_name} invited you to join {site_name} on Graftline as {role}.

Open this link on a phone that has the app:

{link}

Or open Graftline, choose "I have an invitation code", and enter this code with {email}.

Code: {code}

The code works once and expires in {lifetime_days} days. If you did not expect it, ignore this message.
"""

# Mail apps do not turn a graftline:// address in plain text into a link.
INVITATION_HTML = """\
<p>{inviter_name} invited you to join <strong>{site_name}</strong> on Graftline as {role}.</p>
<p><a href="{link}">Join on this phone</a></p>
<p>Or open Graftline, choose "I have an invitation code", and enter this code with {email}.</p>
<p style="font: bold 22px monospace">{code}</p>
<p>The code works once and expires in {lifetime_days} days. If you did not expect it, ignore this message.</p>
"""


def build_invitation_mail(
    invitation: Invitation, code: str, site_name: str, inviter_name: str
) -> OutgoingMail:
    values = {
        "inviter_name": inviter_name,
        "site_name": site_name,
        "role": invitation.role.value,
        "email": invitation.email,
        "code": code,
        "link": f"graftline://join?{urlencode({'code': code, 'email': invitation.email})}",
        "lifetime_days": str(INVITATION_LIFETIME_DAYS),
    }
    return OutgoingMail(
        recipient=invitation.email,
        subject="You are invited to a study team on Graftline",
        text=INVITATION_TEXT.format_map(values),
        html=INVITATION_HTML.format_map({name: escape(value) for name, value in values.items()}),
    )
