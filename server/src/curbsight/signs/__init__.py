"""Values that pass between the vision, parser and verdict stages."""
