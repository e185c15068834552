"""Finds and recognizes lines of text."""
