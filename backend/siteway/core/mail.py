import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import send_mail

logger = logging.getLogger(__name__)

MIN_PERMANENT_REPLY_CODE = 500


class EmailDeferredError(Exception):
    """One email cannot be sent now, although others can. An outage of the mail server raises OSError instead."""


def send_email(*, recipient: str, subject: str, body: str) -> None:
    """Send one email. A permanent refusal is only logged, because no retry can succeed."""
    try:
        # A subject can contain users' text, and a header must not contain line breaks.
        send_mail(" ".join(subject.split()), body, from_email=None, recipient_list=[recipient])
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        reply_code = get_reply_code(error)
        if reply_code < MIN_PERMANENT_REPLY_CODE:
            raise EmailDeferredError(f"The mail server answered {reply_code}") from error
        logger.warning("The mail server refused an email with reply code %s; not retried", reply_code)
    except ValueError as error:
        # Django's EmailValidator accepts some domains that its SMTP backend cannot encode.
        raise EmailDeferredError("The recipient, EMAIL_FROM or EMAIL_URL cannot be encoded") from error


def get_reply_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    [(reply_code, _)] = error.recipients.values()
    return reply_code
