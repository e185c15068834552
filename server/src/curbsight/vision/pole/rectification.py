"""Builds a front view of the pole, at a scale that does not depend on the camera's distance."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

import numpy as np
from cv2.typing import MatLike

from curbsight.signs.panel import Box
from curbsight.vision.content import Phrase
from curbsight.vision.geometry import Points, Rectangle, enclose_points
from curbsight.vision.pole.perspective import estimate_homography
from curbsight.vision.warping import (
    Homography,
    get_image_bounds,
    transform_points,
    warp_quadrilateral,
)

# A character's width in heights of its box. Narrower characters are seen from the side.
MIN_CHARACTER_WIDTH = 0.4
MAX_STRETCH = 2
# A sign is at least this many text heights wide, however short the lines that were read.
MIN_LINE_ASPECT_RATIO = 3.5
# In line widths: room for a plate without text beside the text, and for plates far along the pole.
VIEW_MARGIN_X = 1.7
VIEW_MARGIN_Y = 9
# Bounds the memory for tiny text that is spread over the photo.
MAX_VIEW_PIXEL_COUNT = 3_500_000
# The view ends where the photo is compressed by this factor on the way to a vanishing point.
MAX_FORESHORTENING = 2.5


@dataclass(frozen=True)
class PoleView:
    photo: MatLike
    image: MatLike
    image_to_photo: Homography
    # The width of the pole's longest line of text, in pixels of `image`.
    line_width: float

    def map_to_photo(self, points: Points) -> Points:
        return transform_points(points, self.image_to_photo)

    def map_from_photo(self, points: Points) -> Points:
        return transform_points(points, np.linalg.inv(self.image_to_photo))

    def map_to_fractions(self, points: Points) -> Points:
        """Return `points` in fractions of the photo's size, which leave 0 to 1 outside it."""
        return self.map_to_photo(points) / np.array(self.photo.shape[1::-1], dtype=np.float64)

    def map_to_box(self, rectangle: Rectangle) -> Box:
        bounds = enclose_points(self.map_to_fractions(rectangle.corners).clip(0, 1))
        return Box(x=bounds.left, y=bounds.top, width=bounds.width, height=bounds.height)


def rectify_pole(photo: MatLike, phrases: Sequence[Phrase], view_line_width: float) -> PoleView:
    """Return the view of the pole that carries `phrases`, which are in pixels of `photo`."""
    boxes = [phrase.box for phrase in phrases]
    character_width = median(phrase.rectangle.aspect_ratio / len(phrase.text) for phrase in phrases)
    stretch = min(max(1, MIN_CHARACTER_WIDTH / character_width), MAX_STRETCH)
    line_width = max(
        max(box.rectangle.width for box in boxes),
        min(box.rectangle.height for box in boxes) * MIN_LINE_ASPECT_RATIO / stretch,
    )
    plane_to_photo = estimate_homography(photo, boxes, line_width)
    photo_to_plane = np.linalg.inv(plane_to_photo)
    text_corners = np.concatenate([box.corners for box in boxes])
    region = (
        enclose_points(transform_points(text_corners, photo_to_plane))
        .add_margin(VIEW_MARGIN_X * line_width, VIEW_MARGIN_Y * line_width)
        .clip_to_bounds(_project_photo_bounds(photo, photo_to_plane))
    )
    # The size of one pixel of the view on the plane.
    step_x = max(line_width / view_line_width, math.sqrt(region.area / MAX_VIEW_PIXEL_COUNT))
    step_y = step_x * stretch
    image = warp_quadrilateral(
        photo,
        transform_points(region.corners, plane_to_photo),
        region.width / step_x,
        region.height / step_y,
    )
    image_to_plane = np.array([[step_x, 0, region.left], [0, step_y, region.top], [0, 0, 1]])
    return PoleView(photo, image, plane_to_photo @ image_to_plane, line_width / step_x)


def _project_photo_bounds(photo: MatLike, photo_to_plane: Homography) -> Rectangle:
    corners = get_image_bounds(photo).corners
    projected = np.column_stack([corners, np.ones(len(corners))]) @ photo_to_plane.T
    return enclose_points(projected[:, :2] / projected[:, 2:].clip(min=1 / MAX_FORESHORTENING))
