"""Development entry point, stand-ins and sample data. Not part of the wheel."""
