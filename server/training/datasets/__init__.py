"""Turns annotated scenes into training examples."""
