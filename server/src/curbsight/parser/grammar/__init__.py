"""A recursive-descent grammar that turns one panel's tokens into clauses."""
