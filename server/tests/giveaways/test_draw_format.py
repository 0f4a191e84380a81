import json
import re
from pathlib import Path

from fanchant.features.giveaways import draw_format

# The app's tests read the same file.
VECTOR = json.loads((Path(__file__).parents[3] / "docs/draw-test-vector.json").read_text())


def test_seed_hash_matches_the_vector():
    assert draw_format.hash_seed(VECTOR["seed"]) == VECTOR["seedHash"]


def test_ticket_list_hash_matches_the_vector_in_any_order():
    assert draw_format.hash_ticket_list(VECTOR["tickets"][::-1]) == VECTOR["ticketListHash"]


def test_drawn_order_matches_the_vector():
    assert draw_format.rank_tickets(VECTOR["tickets"], VECTOR["seed"]) == VECTOR["drawnOrder"]


def test_ticket_has_the_documented_form():
    assert re.fullmatch(r"[0-9A-Z]{5}-[0-9A-Z]{5}", draw_format.create_ticket())
