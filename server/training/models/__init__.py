"""The networks and their training. This package needs PyTorch: see requirements.txt."""
