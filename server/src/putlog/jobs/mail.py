"""Queues mail in PostgreSQL, and delivers it over SMTP."""

import base64
import hashlib
import logging
from email.message import EmailMessage
from email.utils import formatdate
from urllib.parse import unquote, urlsplit

import aiosmtplib
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.jobs.models import MailMessage
from putlog.settings import Settings

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
SMTP_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


def create_cipher(settings: Settings) -> Fernet:
    key = hashlib.sha256(f"mail:{settings.signing_secret.get_secret_value()}".encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


async def queue_mail(
    session: AsyncSession,
    settings: Settings,
    occasion: str,
    recipient: str,
    subject: str,
    body: str,
) -> None:
    """Do nothing if `recipient` already has a message for `occasion`."""
    message = MailMessage(
        id=f"{occasion}/{recipient}",
        recipient=recipient,
        subject=" ".join(subject.split()),
        encrypted_body=create_cipher(settings).encrypt(body.encode()).decode(),
    )
    await session.exec(insert(MailMessage).values(message.model_dump()).on_conflict_do_nothing())


async def send_email(settings: Settings, message: MailMessage) -> None:
    email = EmailMessage()
    email["From"] = settings.mail_from
    email["To"] = message.recipient
    email["Subject"] = message.subject
    email["Date"] = formatdate()
    email["Message-ID"] = f"<{hashlib.sha256(message.id.encode()).hexdigest()}@putlog>"
    email.set_content(create_cipher(settings).decrypt(message.encrypted_body).decode())
    url = urlsplit(settings.smtp_url.get_secret_value() if settings.smtp_url else "")
    await aiosmtplib.send(
        email,
        hostname=url.hostname,
        port=url.port or DEFAULT_PORTS[url.scheme],
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=url.scheme == "smtps",
        # Credentials never travel without TLS. Otherwise STARTTLS is used if it is offered.
        start_tls=True if url.scheme == "smtp" and url.username else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


async def deliver_mail(session: AsyncSession, settings: Settings, message_id: str) -> None:
    """Send the message unless it is settled or another job holds it. A transient error raises."""
    statement = (
        select(MailMessage)
        .where(MailMessage.id == message_id, MailMessage.status == "pending")
        .with_for_update(skip_locked=True)
    )
    message = (await session.exec(statement)).first()
    if message is None:
        return
    try:
        await send_email(settings, message)
        message.status = "sent"
    except aiosmtplib.SMTPRecipientsRefused as error:
        if error.recipients[0].code < 500:
            raise
        logger.warning("mail %s was refused: %s", message.id, error)
        message.status = "refused"
    except InvalidToken:
        logger.warning("mail %s was queued under another SIGNING_SECRET", message.id)
        message.status = "refused"
    message.encrypted_body = ""
