"""How other features use uploaded files. features/uploads receives and converts them."""
