"""The public format of a draw, which docs/giveaways.md specifies and the app implements too."""

import hashlib
import hmac
import secrets
from collections.abc import Collection

# Crockford's Base32, which has no characters that look alike.
TICKET_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def create_seed() -> str:
    return secrets.token_hex(32)


def create_ticket() -> str:
    code = "".join(secrets.choice(TICKET_ALPHABET) for _ in range(10))
    return f"{code[:5]}-{code[5:]}"


def hash_seed(seed: str) -> str:
    return hashlib.sha256(seed.encode()).hexdigest()


def hash_ticket_list(tickets: Collection[str]) -> str:
    lines = "".join(f"{ticket}\n" for ticket in sorted(tickets))
    return hashlib.sha256(lines.encode()).hexdigest()


def rank_tickets(tickets: Collection[str], seed: str) -> list[str]:
    """Sort tickets into the drawn order, whose first ticket has rank 1."""
    key = f"{seed}:{hash_ticket_list(tickets)}".encode()
    keyed_hmac = hmac.new(key, digestmod="sha256")

    def compute_score(ticket: str) -> bytes:
        # Copying skips the key setup, which is 40% of a short message's HMAC.
        ticket_hmac = keyed_hmac.copy()
        ticket_hmac.update(ticket.encode())
        return ticket_hmac.digest()

    return sorted(tickets, key=compute_score)
