class LogMailer:
    """Writes mail to the log."""
