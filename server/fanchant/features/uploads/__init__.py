"""Receives files: an upload URL, the client's PUT, then confirmation, which converts the file."""
