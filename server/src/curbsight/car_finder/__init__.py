"""The saved parking spot and its free trial."""
