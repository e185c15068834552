"""Decides how far to trust a reading, and which panels it leaves unread."""
