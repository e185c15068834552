"""Random views of random poles, like the rectified pole images that the detector receives."""

from collections.abc import Iterator
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageEnhance

from curbsight.vision.geometry import Points
from curbsight.vision.warping import OUTSIDE_COLOR
from training.rendering import degradations
from training.rendering.layer import (
    Annotation,
    Layer,
    RegionKind,
    Size,
    create_translation,
    get_corners,
    resize_layer,
    warp_layer,
)
from training.synthesis.backgrounds import sample_background
from training.synthesis.plates import PLATE_WIDTH
from training.synthesis.poles import sample_pole

# Rendering a pole costs several times more than a view of it, so each is viewed repeatedly.
POOL_SIZE = 64
VIEWS_PER_POLE = 5
EMPTY_SCENE_PROBABILITY = 0.14
# As fractions of the scene's width.
PLATE_WIDTH_RANGE = (0.24, 1.1)
MIN_VISIBLE_SYMBOL_FRACTION = 0.5
DEGRADATION_PROBABILITIES = {
    degradations.add_dirt: 0.2,
    degradations.add_shadows: 0.3,
    degradations.add_fading: 0.12,
    degradations.add_blur: 0.3,
    degradations.add_low_light: 0.08,
    degradations.add_sensor_noise: 0.15,
    degradations.add_jpeg_artifacts: 0.5,
}


def generate_scenes(size: Size, random: Random) -> Iterator[Layer]:
    """Yield an endless sequence of annotated RGB scenes of `size`."""
    while True:
        poles = [_scale_pole(sample_pole(random), size[0], random) for _ in range(POOL_SIZE)]
        backgrounds = [sample_background(size, random) for _ in range(POOL_SIZE)]
        for pole in poles * VIEWS_PER_POLE:
            yield _sample_scene(pole, random.choice(backgrounds), random)


def _sample_scene(pole: Layer, background: Image.Image, random: Random) -> Layer:
    image = _vary_lighting(_zoom_image(background, random), random)
    if random.random() < EMPTY_SCENE_PROBABILITY:
        return _crop_scene(Layer(image), random, max_inset=1)
    view = _sample_view(pole, image.size, random)
    image.paste(_vary_lighting(view.image.convert("RGB"), random), mask=view.image)
    return _crop_scene(
        Layer(_degrade_image(image, random), view.annotations), random, max_inset=0.4
    )


def _zoom_image(image: Image.Image, random: Random) -> Image.Image:
    width, height = (extent * random.uniform(0.35, 1) for extent in image.size)
    left, top = random.uniform(0, image.width - width), random.uniform(0, image.height - height)
    bounds = (left, top, left + width, top + height)
    return image.resize(image.size, Image.Resampling.BILINEAR, bounds)


def _scale_pole(pole: Layer, scene_width: int, random: Random) -> Layer:
    scale = scene_width * random.triangular(*PLATE_WIDTH_RANGE, 0.4) / PLATE_WIDTH
    stretch = random.triangular(0.75, 1.5, 0.95)
    return resize_layer(pole, pole.image.width * scale, pole.image.height * scale * stretch)


def _sample_view(pole: Layer, size: Size, random: Random) -> Layer:
    panel = random.choice(pole.get_annotations(RegionKind.PANEL))
    center_x, center_y = panel.corners.mean(axis=0)
    strength = random.choice([0.3, 0.6, 1.3])
    homography = (
        create_translation(size[0] * random.gauss(0.5, 0.13), size[1] * random.uniform(0.2, 0.7))
        @ degradations.sample_perspective(random, max(pole.image.size), strength)
        @ create_translation(-center_x, -center_y)
    )
    return warp_layer(pole, homography, size)


def _vary_lighting(image: Image.Image, random: Random) -> Image.Image:
    red, green, blue = random.randint(200, 255), random.randint(220, 245), random.randint(200, 255)
    tinted = ImageChops.multiply(image, Image.new("RGB", image.size, (red, green, blue)))
    return ImageEnhance.Brightness(tinted).enhance(random.triangular(0.33, 1.4, 1.1))


def _degrade_image(image: Image.Image, random: Random) -> Image.Image:
    for degrade_image, probability in DEGRADATION_PROBABILITIES.items():
        if random.random() < probability:
            image = degrade_image(image, random)
    return image


def _crop_scene(scene: Layer, random: Random, max_inset: float) -> Layer:
    """Pad the area outside a random photo boundary, and clip the annotations to that boundary.

    Each corner of the boundary moves at most `max_inset` of the way to the scene's center.
    """
    size = scene.image.size
    boundary = get_corners(size)
    if random.random() < 0.3:
        insets = [[random.uniform(0, max_inset)] for _ in boundary]
        boundary += (boundary.mean(axis=0) - boundary) * insets
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).polygon(boundary.flatten().tolist(), fill=255)
    image = Image.composite(scene.image, Image.new("RGB", size, OUTSIDE_COLOR), mask)
    clipped = (_clip_annotation(annotation, boundary) for annotation in scene.annotations)
    return Layer(image, tuple(annotation for annotation in clipped if annotation))


def _clip_annotation(annotation: Annotation, boundary: Points) -> Annotation | None:
    corners = annotation.corners.astype(np.float32)
    area, polygon = cv2.intersectConvexConvex(corners, boundary.astype(np.float32))
    is_region = isinstance(annotation.kind, RegionKind)
    min_area = 1 if is_region else MIN_VISIBLE_SYMBOL_FRACTION * cv2.contourArea(corners)
    if area <= min_area:
        return None
    return Annotation(annotation.kind, polygon.reshape(-1, 2).astype(np.float64))
