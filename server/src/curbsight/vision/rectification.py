"""Removes perspective from the part of a photo that shows the pole."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from curbsight.signs.panel import Box
from curbsight.vision.geometry import Points, Rectangle, enclose_points
from curbsight.vision.text_detection import TextBox
from curbsight.vision.warping import warp_quadrilateral
from curbsight.vision.phrase import Phrase

# Lengths in this module are multiples of the pole's line width unless they say pixels.

# Signs are at least this many text heights wide, however short the lines that were read.
MIN_LINE_ASPECT_RATIO = 3.5
# Around the text, to include the plate's border but little background.
EDGE_SEARCH_MARGIN_X = 0.25
EDGE_SEARCH_MARGIN_Y = 1.5
EDGE_SEARCH_LINE_PIXELS = 110
MIN_SEGMENT_LENGTH = 0.07
CANDIDATE_SLOPES = np.linspace(-1.1, 1.1, 111)
# Change of slope across the photo's longer side. A phone's lens does not converge lines further.
CANDIDATE_CONVERGENCES = np.linspace(-1.8, 1.8, 37)
SLOPE_TOLERANCE = 0.04
# Breaks ties towards parallel lines, since a small sign cannot show its convergence.
CONVERGENCE_PENALTY = 0.1

# Room for a plate without text beside the located text, and for plates far up or down the pole.
VIEW_MARGIN_X = 1.7
VIEW_MARGIN_Y = 6
LINE_PIXELS = 190
# The view ends where the photo is compressed by this factor on the way to a vanishing point.
MAX_FORESHORTENING = 2.5

# Shape (count, 2, 2): the two end points of each segment.
Segments = NDArray[np.float64]
Homography = NDArray[np.float64]


@dataclass(frozen=True)
class PoleView:
    """The pole as seen from the front."""

    photo: MatLike
    image: MatLike
    image_to_photo: Homography
    # The width of the pole's longest line of text, in pixels of `image`.
    line_width: float

    def map_to_photo(self, points: Points) -> Points:
        return _transform_points(points, self.image_to_photo)

    def map_from_photo(self, points: Points) -> Points:
        return _transform_points(points, np.linalg.inv(self.image_to_photo))

    def map_to_box(self, rectangle: Rectangle) -> Box:
        fractions = self.map_to_photo(rectangle.corners) / self.photo.shape[1::-1]
        bounds = enclose_points(fractions.clip(0, 1))
        return Box(x=bounds.left, y=bounds.top, width=bounds.width, height=bounds.height)


def rectify_pole(photo: MatLike, phrases: Sequence[Phrase]) -> PoleView:
    """Return the view of the pole that carries `phrases`, which are in pixels of `photo`."""
    boxes = [phrase.box for phrase in phrases]
    character_aspect_ratio = np.median([p.box.rectangle.width / len(p.text) / p.box.rectangle.height for p in phrases])
    stretch = float(np.clip(0.4 / character_aspect_ratio, 1, 2))
    line_width = max(
        max(box.rectangle.width for box in boxes),
        MIN_LINE_ASPECT_RATIO / stretch * min(box.rectangle.height for box in boxes),
    )
    text_corners = np.concatenate([box.corners for box in boxes])
    plane_to_photo = _estimate_homography(photo, boxes, enclose_points(text_corners), line_width)
    photo_to_plane = np.linalg.inv(plane_to_photo)
    region = (
        enclose_points(_transform_points(text_corners, photo_to_plane))
        .add_margin(VIEW_MARGIN_X * line_width, VIEW_MARGIN_Y * line_width)
        .clip_to_bounds(_measure_photo_bounds(photo, photo_to_plane))
    )
    scale = LINE_PIXELS / line_width
    size = (round(region.width * scale), round(region.height * scale / stretch))
    image_to_photo = plane_to_photo @ np.array(
        [[region.width / size[0], 0, region.left], [0, region.height / size[1], region.top], [0, 0, 1]]
    )
    image = warp_quadrilateral(photo, _transform_points(region.corners, plane_to_photo), *size)
    return PoleView(photo, image, image_to_photo, line_width * scale)


def _estimate_homography(
    photo: MatLike, boxes: Sequence[TextBox], text_bounds: Rectangle, line_width: float
) -> Homography:
    """Map the signs' plane, with its origin at the center of `text_bounds`, to the photo."""
    center = np.array([text_bounds.center_x, text_bounds.center_y])
    photo_length = max(photo.shape)
    edges = (_detect_edges(photo, text_bounds, line_width) - center) / photo_length
    # The top and the bottom of each text box.
    baselines = (np.reshape([box.corners for box in boxes if box.slope], (-1, 2)) - center) / photo_length
    slope_x, convergence_x = _fit_vanishing_point(np.concatenate([edges, baselines.reshape(-1, 2, 2)]))
    slope_y, convergence_y = _fit_vanishing_point(edges[..., ::-1])
    # The first two columns are the vanishing points of the plane's x and y axes.
    centered = np.array(
        [
            [1, slope_y, 0],
            [slope_x, 1, 0],
            [-convergence_x / photo_length, -convergence_y / photo_length, 1],
        ]
    )
    return np.array([[1, 0, center[0]], [0, 1, center[1]], [0, 0, 1]]) @ centered


def _detect_edges(photo: MatLike, text_bounds: Rectangle, line_width: float) -> Segments:
    region = text_bounds.add_margin(EDGE_SEARCH_MARGIN_X * line_width, EDGE_SEARCH_MARGIN_Y * line_width).clip_to_bounds(Rectangle(0, 0, *photo.shape[1::-1]))
    scale = EDGE_SEARCH_LINE_PIXELS / line_width
    size = (round(region.width * scale), round(region.height * scale))
    image = cv2.cvtColor(warp_quadrilateral(photo, region.corners, *size), cv2.COLOR_RGB2GRAY)
    lines = cv2.createLineSegmentDetector().detect(image)[0]
    if lines is None:
        return np.empty((0, 2, 2))
    segments = lines.reshape(-1, 2, 2) / scale + (region.left, region.top)
    lengths = np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1)
    return segments[lengths >= MIN_SEGMENT_LENGTH * line_width]


def _fit_vanishing_point(segments: Segments) -> tuple[float, float]:
    """Return the (slope, convergence) for which most segments have dy/dx = slope + convergence * y0.

    y0 is the height at which a segment's line crosses x = 0.
    """
    extent_x, extent_y = (segments[:, 1] - segments[:, 0]).T
    is_level = np.abs(extent_y) < 1.3 * np.abs(extent_x)
    slopes = extent_y[is_level] / extent_x[is_level]
    intercepts = segments[is_level, 0, 1] - slopes * segments[is_level, 0, 0]
    expected_slopes = CANDIDATE_SLOPES[:, None, None] + np.outer(CANDIDATE_CONVERGENCES, intercepts)
    agreement = np.maximum(0, 1 - ((slopes - expected_slopes) / SLOPE_TOLERANCE) ** 2)
    votes = agreement @ np.abs(extent_x[is_level])
    if not votes.any():
        return 0, 0
    votes *= 1 - CONVERGENCE_PENALTY * np.abs(CANDIDATE_CONVERGENCES)
    slope_index, convergence_index = np.unravel_index(votes.argmax(), votes.shape)
    return CANDIDATE_SLOPES[slope_index], CANDIDATE_CONVERGENCES[convergence_index]


def _measure_photo_bounds(photo: MatLike, photo_to_plane: Homography) -> Rectangle:
    corners = Rectangle(0, 0, *photo.shape[1::-1]).corners
    projected = np.column_stack([corners, np.ones(len(corners))]) @ photo_to_plane.T
    return enclose_points(projected[:, :2] / projected[:, 2:].clip(min=1 / MAX_FORESHORTENING))


def _transform_points(points: Points, homography: Homography) -> Points:
    return cv2.perspectiveTransform(points[None], homography)[0]
