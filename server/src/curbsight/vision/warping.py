"""Applies perspective transforms to points and images."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from curbsight.vision.geometry import Points, Rectangle

# Shape (3, 3).
Homography = NDArray[np.floating]

# The symbol network is trained with this color beyond the photo's edge.
OUTSIDE_COLOR = (128, 128, 128)
# warpPerspective has no area filter, so a stronger reduction is done in two steps.
MAX_DIRECT_REDUCTION = 2


def get_image_bounds(image: MatLike) -> Rectangle:
    return Rectangle(0, 0, image.shape[1], image.shape[0])


def transform_points(points: Points, homography: Homography) -> Points:
    return np.asarray(cv2.perspectiveTransform(points[None], homography)[0], dtype=np.float64)


def warp_quadrilateral(photo: MatLike, corners: Points, width: float, height: float) -> MatLike:
    """Return the part of `photo` within `corners`, which run clockwise from the top left."""
    size = (max(1, round(width)), max(1, round(height)))
    reduction = np.linalg.norm(corners[0] - corners[3]) / height
    density = 2 if reduction > MAX_DIRECT_REDUCTION else 1
    dense_size = (size[0] * density, size[1] * density)
    # OpenCV's coordinates are those of pixel centers.
    homography = cv2.getPerspectiveTransform(
        (corners - 0.5).astype(np.float32),
        (Rectangle(0, 0, *dense_size).corners - 0.5).astype(np.float32),
    )
    interpolation = cv2.INTER_CUBIC if reduction < 1 else cv2.INTER_LINEAR
    image = cv2.warpPerspective(
        photo, homography, dense_size, flags=interpolation, borderValue=OUTSIDE_COLOR
    )
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA)
