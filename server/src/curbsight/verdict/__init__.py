"""Rules and an instant in, a verdict out. No I/O."""
