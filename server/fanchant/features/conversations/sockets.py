from fanchant.features.conversations.schemas import ConversationEvent

# Conversations change over HTTP; the socket only reports the changes.
HANDLERS = ()
PAYLOAD_MODELS = [ConversationEvent]
