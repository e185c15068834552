"""Seeded degradations of an RGB image. Their extents are relative to the image's size."""

from collections.abc import Callable
from io import BytesIO
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageEnhance, ImageFilter

from curbsight.vision.warping import Homography
from training.rendering.colors import BLACK, WHITE, jitter_color, sample_color
from training.rendering.layer import Size, create_translation

Degradation = Callable[[Image.Image, Random], Image.Image]

DIRT_COLOR = (84, 68, 50)


def add_perspective(image: Image.Image, random: Random) -> Image.Image:
    center_x, center_y = image.width / 2, image.height / 2
    homography = (
        create_translation(center_x, center_y)
        @ sample_perspective(random, extent=max(image.size))
        @ create_translation(-center_x, -center_y)
    )
    return Image.fromarray(
        cv2.warpPerspective(
            np.asarray(image), homography, image.size, borderMode=cv2.BORDER_REPLICATE
        )
    )


def add_blur(image: Image.Image, random: Random) -> Image.Image:
    return image.filter(ImageFilter.GaussianBlur(min(image.size) * random.uniform(0.002, 0.006)))


def add_fading(image: Image.Image, random: Random) -> Image.Image:
    desaturated = ImageEnhance.Color(image).enhance(random.uniform(0.3, 0.9))
    return Image.blend(desaturated, Image.new("RGB", image.size, WHITE), random.uniform(0.2, 0.6))


def add_dirt(image: Image.Image, random: Random) -> Image.Image:
    stains = sample_noise(image.size, random.randint(4, 12), random)
    grain = sample_noise(image.size, random.randint(30, 90), random)
    mask = ImageEnhance.Brightness(ImageChops.multiply(stains, grain)).enhance(
        random.uniform(0.3, 0.8)
    )
    dirt = Image.new("RGB", image.size, jitter_color(DIRT_COLOR, random))
    return Image.composite(dirt, image, mask)


def add_occlusion(image: Image.Image, random: Random) -> Image.Image:
    """Cover a region near the center of `image` with a sticker."""
    x, y = (extent * random.uniform(0.4, 0.6) for extent in image.size)
    radius = min(image.size) * random.uniform(0.03, 0.07)
    occluded = image.copy()
    ImageDraw.Draw(occluded).regular_polygon(
        (x, y, radius),
        n_sides=random.choice([4, 24]),
        rotation=random.uniform(0, 90),
        fill=sample_color(random),
        outline=BLACK,
    )
    return occluded


def add_low_light(image: Image.Image, random: Random) -> Image.Image:
    lamp_color = (255, random.randint(200, 255), random.randint(150, 255))
    tinted = ImageChops.multiply(image, Image.new("RGB", image.size, lamp_color))
    darkened = ImageEnhance.Brightness(tinted).enhance(random.uniform(0.2, 0.5))
    return add_sensor_noise(darkened, random)


def add_shadows(image: Image.Image, random: Random) -> Image.Image:
    noise = sample_noise(image.size, random.randint(2, 14), random)
    mask = ImageEnhance.Contrast(noise).enhance(random.uniform(1, 8))
    shaded = ImageEnhance.Brightness(image).enhance(random.uniform(0.35, 0.85))
    return Image.composite(shaded, image, mask)


def add_sensor_noise(image: Image.Image, random: Random) -> Image.Image:
    generator = np.random.default_rng(random.getrandbits(32))
    pixels = np.asarray(image)
    noise = generator.standard_normal(pixels.shape, dtype=np.float32) * random.uniform(1, 5)
    return Image.fromarray((pixels + noise).clip(0, 255).astype(np.uint8))


def add_jpeg_artifacts(image: Image.Image, random: Random) -> Image.Image:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=random.randint(35, 90))
    return Image.open(buffer).convert("RGB")


def sample_perspective(random: Random, extent: float, strength: float = 1) -> Homography:
    """Return an oblique view of a plane that is `extent` pixels across, centered on the origin."""
    foreshortening = 1 - strength * random.uniform(0, 0.35)
    horizontal_shear = strength * random.uniform(-0.15, 0.15)
    vertical_shear = strength * random.uniform(-0.25, 0.25)
    yaw, pitch = (strength * random.uniform(-0.3, 0.3) / extent for _ in range(2))
    return np.array(
        [(foreshortening, horizontal_shear, 0), (vertical_shear, 1, 0), (yaw, pitch, 1)]
    )


def sample_noise(size: Size, cell_count: int, random: Random) -> Image.Image:
    """Return smooth grayscale noise with `cell_count` independent values along each axis."""
    cells = Image.frombytes("L", (cell_count, cell_count), random.randbytes(cell_count**2))
    return cells.resize(size, Image.Resampling.BICUBIC)


DEGRADATIONS: tuple[Degradation, ...] = (
    add_perspective,
    add_blur,
    add_fading,
    add_dirt,
    add_occlusion,
    add_low_light,
    add_shadows,
)
