"""Renders synthetic signs and trains the symbol models on them."""
