"""Command line: `python -m training.train {locator,classifier}`. See README.md."""

import argparse
import logging
from functools import partial
from random import Random

import cv2
import torch

from training.models.classifier import train_classifier
from training.models.locator import train_locator

SEED = 1
TRAINERS = {
    "locator": partial(train_locator, scene_count=18_000, epoch_count=6),
    "classifier": partial(train_classifier, scene_count=14_000, epoch_count=7),
}


def main() -> None:
    parser = argparse.ArgumentParser(description="Train a symbol model on rendered scenes.")
    parser.add_argument("model", choices=TRAINERS)
    arguments = parser.parse_args()

    logging.basicConfig(format="%(asctime)s %(message)s")
    logging.getLogger("training").setLevel(logging.INFO)
    # One thread makes the result independent of the number of cores.
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(SEED)
    # Each model gets its own scenes, so the classifier sees the locator's errors on unseen data.
    random = Random(f"{arguments.model}-{SEED}")
    TRAINERS[arguments.model](random=random)


if __name__ == "__main__":
    main()
