"""Computes the verdict of a pole's rules at an instant."""
