"""Clients of the App Store and Google Play. They use no database."""
