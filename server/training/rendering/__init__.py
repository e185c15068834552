"""A deterministic sign renderer, shared by the training script and the tests."""
