"""The rules of a new giveaway.

The app stores require the sponsor, their own non-involvement, the winner count, the entry
deadline, the award date and the selection method.
"""

DEFAULT_RULES = "\n".join(
    [
        "No purchase is necessary. Each fan may enter once, until the closing time shown here.",
        "You must be 13 or over, with a parent or guardian’s permission if you are under 18. "
        "Fanchant’s editors can’t enter. Void where prohibited by law.",
        "The number of winners shown here is drawn at random from all entries within seven days "
        "of closing. Your odds depend on the number of entries.",
        "Winners are notified in the app, and their handles are published. They have seven days "
        "to send delivery details, or the prize goes to the next ticket in the drawn order.",
        "Shipping is free. Delivery details are used only to send the prize, and are then erased.",
        "Fanchant is the sole sponsor. Apple and Google are not sponsors and are not involved in "
        "any way.",
    ]
)
