"""The daily scan quota."""
