"""Turns a photo into the panels of its parking pole. docs/sign-reading.md has the stages."""
