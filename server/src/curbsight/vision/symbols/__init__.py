"""Reads arrows, pictograms and panel outlines from pixels. `training/` builds its models."""
