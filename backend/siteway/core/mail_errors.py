from smtplib import SMTPDataError, SMTPRecipientsRefused

# These concern one message. Any other error concerns the mail server.
MESSAGE_REFUSAL_ERRORS = (SMTPRecipientsRefused, SMTPDataError)
MIN_PERMANENT_REPLY_CODE = 500


def is_permanent_refusal(error: SMTPRecipientsRefused | SMTPDataError) -> bool:
    """smtplib raises the same errors for 4xx replies, such as greylisting or a full mailbox, as for 5xx replies."""
    if isinstance(error, SMTPDataError):
        return error.smtp_code >= MIN_PERMANENT_REPLY_CODE
    return all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
