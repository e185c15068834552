"""Groups clauses into regulations and panels into signs, and derives their rules."""
