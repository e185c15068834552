"""Samples random annotated street scenes, the only data that the models are trained on."""
