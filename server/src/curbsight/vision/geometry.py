"""Pixel geometry shared by the vision stages."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Protocol, TypeVar

import numpy as np
from numpy.typing import NDArray

# Shape (count, 2): x and y in pixels.
Points = NDArray[np.float64]


@dataclass(frozen=True)
class Rectangle:
    """An axis-aligned rectangle in pixels."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return self.width * self.height

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def corners(self) -> Points:
        """Clockwise from the top left."""
        return np.array(
            [
                (self.left, self.top),
                (self.right, self.top),
                (self.right, self.bottom),
                (self.left, self.bottom),
            ],
            dtype=np.float64,
        )

    def add_margin(self, margin_x: float, margin_y: float) -> "Rectangle":
        return Rectangle(
            self.left - margin_x, self.top - margin_y, self.right + margin_x, self.bottom + margin_y
        )

    def clip_to_bounds(self, bounds: "Rectangle") -> "Rectangle":
        return Rectangle(
            max(self.left, bounds.left),
            max(self.top, bounds.top),
            min(self.right, bounds.right),
            min(self.bottom, bounds.bottom),
        )

    def measure_overlap_x(self, other: "Rectangle") -> float:
        """Return the length of the shared x range; a negative length is a gap."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_overlap_y(self, other: "Rectangle") -> float:
        """Return the length of the shared y range; a negative length is a gap."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def measure_coverage(self, other: "Rectangle") -> float:
        """Return the fraction of `other` that is inside this rectangle."""
        shared_area = max(0, self.measure_overlap_x(other)) * max(0, self.measure_overlap_y(other))
        return shared_area / other.area

    def shares_row(self, other: "Rectangle") -> bool:
        """Return whether over half of the shorter rectangle is level with the taller one."""
        return self.measure_overlap_y(other) > min(self.height, other.height) / 2


@dataclass(frozen=True)
class TextBox:
    """A parallelogram: `rectangle`, sheared vertically about its center by `slope`."""

    rectangle: Rectangle
    slope: float = 0

    @property
    def corners(self) -> Points:
        corners = self.rectangle.corners
        corners[:, 1] += self.slope * (corners[:, 0] - self.rectangle.center_x)
        return corners


class HasRectangle(Protocol):
    @property
    def rectangle(self) -> Rectangle: ...


Element = TypeVar("Element", bound=HasRectangle)


def fit_text_box(corners: Points) -> TextBox:
    """Return the box nearest to a quadrilateral whose `corners` run clockwise from the top left."""
    top, right, bottom, left = (corners + np.roll(corners, -1, axis=0)) / 2
    rectangle = enclose_points(np.array([(left[0], top[1]), (right[0], bottom[1])]))
    return TextBox(rectangle, slope=float((right[1] - left[1]) / rectangle.width))


def enclose_points(points: Points) -> Rectangle:
    return Rectangle(*points.min(axis=0).tolist(), *points.max(axis=0).tolist())


def enclose_rectangles(rectangles: Iterable[Rectangle]) -> Rectangle:
    return enclose_points(np.concatenate([rectangle.corners for rectangle in rectangles]))
