"""Decodes an uploaded file into the image that is stored and read.

Imports Pillow only, so that the API process loads neither ONNX Runtime nor OpenCV.
"""

from typing import BinaryIO

from PIL import Image, ImageOps

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_LENGTH = 2000


class InvalidPhotoError(ValueError):
    def __init__(self) -> None:
        super().__init__("file is not a complete JPEG, PNG or WebP image")


class PhotoTooLargeError(ValueError):
    def __init__(self) -> None:
        super().__init__(f"image has more than {MAX_PIXEL_COUNT:,} pixels")


def decode_photo(file: BinaryIO) -> Image.Image:
    """Return `file` as an upright RGB image of at most MAX_SIDE_LENGTH, without metadata."""
    try:
        image = Image.open(file, formats=PHOTO_FORMATS)
        if image.width * image.height <= MAX_PIXEL_COUNT:
            return _normalize_image(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    # Pillow reports a corrupt PNG chunk or EXIF header as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error
    raise PhotoTooLargeError


def _normalize_image(image: Image.Image) -> Image.Image:
    scale = MAX_SIDE_LENGTH / max(image.size)
    # Draft mode decodes a large JPEG at 1/2, 1/4 or 1/8 scale. Other formats ignore it.
    image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
    ImageOps.exif_transpose(image, in_place=True)
    photo = _convert_to_rgb(image)
    photo.thumbnail((MAX_SIDE_LENGTH, MAX_SIDE_LENGTH), Image.Resampling.BILINEAR)
    photo.info.clear()
    return photo


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("RGB")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image.convert("RGB")
