from fanchant.errors import ConflictError, ForbiddenError


class AlreadyEnteredError(ConflictError):
    code = "giveaway_already_entered"


class GiveawayClosedError(ConflictError):
    code = "giveaway_closed"


class EditorEntryError(ForbiddenError):
    code = "giveaway_editor_entry"


class ClaimClosedError(ConflictError):
    code = "giveaway_claim_closed"


class GiveawayStatusError(ConflictError):
    code = "giveaway_wrong_status"


class GiveawayEndPassedError(ConflictError):
    code = "giveaway_end_passed"


class GiveawayTermsFrozenError(ConflictError):
    code = "giveaway_terms_frozen"


class GiveawayHasEntriesError(ConflictError):
    code = "giveaway_has_entries"
