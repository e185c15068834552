"""Turns the lines and symbols of a panel into tokens, and corrects OCR errors on the way."""
