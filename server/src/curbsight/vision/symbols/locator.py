"""The first stage: proposes symbol rectangles and segments plates and panels."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from curbsight.vision.geometry import Rectangle
from curbsight.vision.runtime import create_session

LOCATOR_PATH = Path(__file__).with_name("locator.onnx")
# The network is trained on plates 40 to 190 pixels wide.
INPUT_SCALE = 0.5
# The network halves its input five times, so each side must be a multiple of this.
INPUT_ALIGNMENT = 32
# Low, because the classifier is trained on the false candidates too.
MIN_CENTER_SCORE = 0.15
# Limits the classifier's time on a cluttered street.
MAX_CANDIDATE_COUNT = 48
# Symbols do not overlap, so a larger overlap is a second candidate for the same symbol.
MAX_CANDIDATE_IOU = 0.15


@dataclass(frozen=True)
class Candidate:
    rectangle: Rectangle
    score: float


@dataclass(frozen=True)
class LocatorOutput:
    """Candidates are in pixels of the image; the maps are at the network's output resolution."""

    candidates: list[Candidate]
    plate_map: MatLike
    panel_map: MatLike


class SymbolLocator:
    def __init__(self, thread_count: int) -> None:
        self._session = create_session(LOCATOR_PATH, thread_count)

    def locate_symbols(self, image: MatLike) -> LocatorOutput:
        height, width = image.shape[:2]
        input_size = (_get_input_extent(width), _get_input_extent(height))
        resized = cv2.resize(image, input_size, interpolation=cv2.INTER_AREA)
        centers, distances, regions = self._session.run(None, {"images": resized[None]})
        candidates = _decode_candidates(centers[0, 0], distances[0], width, height)
        return LocatorOutput(candidates, plate_map=regions[0, 0], panel_map=regions[0, 1])


def _get_input_extent(image_extent: int) -> int:
    return max(1, round(image_extent * INPUT_SCALE / INPUT_ALIGNMENT)) * INPUT_ALIGNMENT


def _decode_candidates(
    center_map: MatLike, distance_maps: MatLike, image_width: int, image_height: int
) -> list[Candidate]:
    """Return a candidate for each peak of `center_map`, strongest first.

    `distance_maps` holds each cell's distance to the left, top, right and bottom edge, in cells.
    """
    is_peak = center_map == cv2.dilate(center_map, np.ones((3, 3), np.uint8))
    rows, columns = np.nonzero(is_peak & (center_map > MIN_CENTER_SCORE))
    left, top, right, bottom = distance_maps[:, rows, columns]
    cell_size = (image_width / center_map.shape[1], image_height / center_map.shape[0])
    boxes = np.column_stack(
        [columns + 0.5 - left, rows + 0.5 - top, left + right, top + bottom]
    ) * np.tile(cell_size, 2)
    scores = center_map[rows, columns].tolist()
    indices = cv2.dnn.NMSBoxes(
        boxes.tolist(), scores, MIN_CENTER_SCORE, MAX_CANDIDATE_IOU, top_k=MAX_CANDIDATE_COUNT
    )
    rectangles = [Rectangle(x, y, x + width, y + height) for x, y, width, height in boxes.tolist()]
    return [Candidate(rectangles[index], scores[index]) for index in indices]
