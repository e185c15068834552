"""Store purchases and the tier that they grant."""
