"""Scans: upload, analysis, history and retention."""
