"""Estimates the perspective of a pole's signs from their edges and their lines of text."""

from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from curbsight.vision.geometry import Rectangle, TextBox, enclose_points
from curbsight.vision.warping import Homography, get_image_bounds, warp_quadrilateral

# In line widths around the text: enough for the plate's border, but little background.
EDGE_SEARCH_MARGIN_X = 0.25
EDGE_SEARCH_MARGIN_Y = 1.5
# Edges are searched at this line width in pixels, at which borders and stems are still distinct.
EDGE_SEARCH_LINE_WIDTH = 110
# In line widths. The direction of a shorter edge is mostly noise.
MIN_EDGE_LENGTH = 0.07
# Up to 48 degrees from level and 35 from upright, so that the two axes cannot coincide.
BASELINE_SLOPES = np.linspace(-1.1, 1.1, 111)
UPRIGHT_SLOPES = np.linspace(-0.7, 0.7, 71)
# The change of slope across the photo's longer side, up to what a phone's wide lens produces.
CANDIDATE_CONVERGENCES = np.linspace(-1.8, 1.8, 37)
# Text is certainly on the sign, while an edge may belong to a brick wall behind it.
BASELINE_WEIGHT = 2
MAX_SEGMENT_SLOPE = 1.3
SLOPE_TOLERANCE = 0.04
# Breaks ties towards parallel lines, since a small sign cannot show its convergence.
CONVERGENCE_PENALTY = 0.1

# Shape (count, 2, 2): the two end points of each segment.
Segments = NDArray[np.float64]


def estimate_homography(photo: MatLike, boxes: Sequence[TextBox], line_width: float) -> Homography:
    """Return the map from the signs' plane, centered on `boxes` at their scale, to `photo`."""
    corners = np.array([box.corners for box in boxes])
    text_bounds = enclose_points(corners.reshape(-1, 2))
    center = (text_bounds.center_x, text_bounds.center_y)
    photo_length = max(photo.shape)
    edges = (_detect_edges(photo, text_bounds, line_width) - center) / photo_length
    # The top and the bottom of each box that is long enough to have a slope.
    has_slope = [box.slope != 0 for box in boxes]
    baselines = (corners[has_slope].reshape(-1, 2, 2) - center) / photo_length

    slope_x, convergence_x = _fit_vanishing_point(
        np.concatenate([edges, *[baselines] * BASELINE_WEIGHT]), BASELINE_SLOPES
    )
    slope_y, convergence_y = _fit_vanishing_point(edges[..., ::-1], UPRIGHT_SLOPES)
    # The first two columns are the vanishing points of the plane's x and y axes.
    projection = np.array(
        [
            [1, slope_y, 0],
            [slope_x, 1, 0],
            [-convergence_x / photo_length, -convergence_y / photo_length, 1],
        ]
    )
    translation = np.array([[1, 0, center[0]], [0, 1, center[1]], [0, 0, 1]])
    homography: Homography = translation @ projection
    return homography


def _detect_edges(photo: MatLike, text_bounds: Rectangle, line_width: float) -> Segments:
    region = text_bounds.add_margin(
        EDGE_SEARCH_MARGIN_X * line_width, EDGE_SEARCH_MARGIN_Y * line_width
    ).clip_to_bounds(get_image_bounds(photo))
    scale = EDGE_SEARCH_LINE_WIDTH / line_width
    image = warp_quadrilateral(photo, region.corners, region.width * scale, region.height * scale)
    lines = cv2.createLineSegmentDetector().detect(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY))[0]
    if lines is None:
        return np.empty((0, 2, 2))
    segments: Segments = lines.reshape(-1, 2, 2) / scale + region.corners[0]
    lengths = np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1)
    return segments[np.flatnonzero(lengths >= MIN_EDGE_LENGTH * line_width)]


def _fit_vanishing_point(
    segments: Segments, candidate_slopes: NDArray[np.float64]
) -> tuple[float, float]:
    """Return the (slope, convergence) that explains the greatest length of level `segments`.

    A line that crosses x = 0 at y = intercept has dy/dx = slope + convergence * intercept.
    """
    extent_x, extent_y = (segments[:, 1] - segments[:, 0]).T
    is_level = np.abs(extent_y) < MAX_SEGMENT_SLOPE * np.abs(extent_x)
    slopes = extent_y[is_level] / extent_x[is_level]
    intercepts = segments[is_level, 0, 1] - slopes * segments[is_level, 0, 0]
    implied_slopes = slopes - np.outer(CANDIDATE_CONVERGENCES, intercepts)
    # Shape (slope, convergence, segment).
    errors = np.subtract.outer(candidate_slopes, implied_slopes, dtype=np.float32)
    agreement = np.maximum(0, SLOPE_TOLERANCE**2 - errors**2)
    votes = agreement @ np.abs(extent_x[is_level])
    if not votes.any():
        return 0, 0
    votes *= 1 - CONVERGENCE_PENALTY * np.abs(CANDIDATE_CONVERGENCES)
    slope_index, convergence_index = np.unravel_index(votes.argmax(), votes.shape)
    return float(candidate_slopes[slope_index]), float(CANDIDATE_CONVERGENCES[convergence_index])
