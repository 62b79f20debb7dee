import base64
import re
import unicodedata
from urllib.parse import unquote

from fastapi import UploadFile

from graftline.errors import ApiError, ErrorCode
from graftline.link_requests.models import MAX_FILE_NAME_LENGTH, LinkRequest
from graftline.mail.outgoing_mail import Attachment

MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024


def sanitize_file_name(uploaded_name: str) -> str:
    """Keep the characters that are safe in a mail header and a file system, and the extension."""
    # React Native percent-encodes the name, and iOS decomposes its accented letters.
    name = unicodedata.normalize("NFC", unquote(uploaded_name))
    return re.sub(r"[^\w .()-]", "_", name)[-MAX_FILE_NAME_LENGTH:].strip(" .") or "attachment"


def store_attachment(link_request: LinkRequest, upload: UploadFile) -> None:
    content = upload.file.read()
    if len(content) > MAX_ATTACHMENT_BYTES:
        message = f"attachment exceeds {MAX_ATTACHMENT_BYTES} bytes."
        raise ApiError(413, ErrorCode.REQUEST_TOO_LARGE, message, "attachment")
    link_request.attachment_name = sanitize_file_name(upload.filename or "")
    link_request.attachment_base64 = base64.b64encode(content).decode()


def load_attachment(link_request: LinkRequest) -> Attachment | None:
    if link_request.attachment_name is None or link_request.attachment_base64 is None:
        return None
    return Attachment(link_request.attachment_name, base64.b64decode(link_request.attachment_base64))
