"""Resamples a quadrilateral of a photo as an upright image."""

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.geometry import Points, Rectangle

OUTSIDE_COLOR = (128, 128, 128)
# warpPerspective has no area filter, so a stronger reduction is done in two steps.
MAX_DIRECT_REDUCTION = 2


def warp_quadrilateral(photo: MatLike, corners: Points, width: int, height: int) -> MatLike:
    """Return the part of `photo` within `corners`, which run clockwise from the top left."""
    reduction = np.linalg.norm(corners[0] - corners[3]) / height
    density = 2 if reduction > MAX_DIRECT_REDUCTION else 1
    size = (width * density, height * density)
    # OpenCV's coordinates are those of pixel centers.
    homography = cv2.getPerspectiveTransform(
        (corners - 0.5).astype(np.float32), (Rectangle(0, 0, *size).corners - 0.5).astype(np.float32)
    )
    interpolation = cv2.INTER_CUBIC if reduction < 1 else cv2.INTER_LINEAR
    image = cv2.warpPerspective(
        photo, homography, size, flags=interpolation, borderValue=OUTSIDE_COLOR
    )
    return cv2.resize(image, (width, height), interpolation=cv2.INTER_AREA)
