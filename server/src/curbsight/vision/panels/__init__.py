"""Divides the view of a pole into panels and reads each one."""
