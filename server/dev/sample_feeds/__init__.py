"""Invented outlets and the feeds that they publish."""
