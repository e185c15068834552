"""The development entry, and the stand-ins that it hands to the server."""
