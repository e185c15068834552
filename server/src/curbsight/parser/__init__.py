"""Turns the text and symbols of a pole's panels into rules and a confidence."""
