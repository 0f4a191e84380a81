from fanchant.errors import ConflictError, ForbiddenError


class ConversationFrozenError(ForbiddenError):
    code = "conversation_frozen"


class TextOnlyError(ForbiddenError):
    code = "conversation_text_only"


class MessageAlreadySentError(ConflictError):
    """The clientMessageId is stored, but the sender can no longer read that message here."""

    code = "message_already_sent"
