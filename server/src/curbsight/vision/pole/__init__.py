"""Locates the subject pole in a photo and builds its front view."""
