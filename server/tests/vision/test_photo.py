from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from curbsight.vision.photo import InvalidPhotoError, PhotoTooLargeError, decode_photo
from tests.support.photos import TRANSPOSE_BY_ORIENTATION, encode_image


@pytest.fixture
def original():
    """A gray image that differs from each of its rotations and reflections."""
    image = Image.new("RGB", (96, 64), (200, 200, 200))
    image.paste((40, 40, 40), (0, 0, 48, 32))
    return image


def create_image_file(image, image_format, **options):
    return BytesIO(encode_image(image, image_format, **options))


def assert_similar(photo, original):
    np.testing.assert_allclose(np.asarray(photo, float), np.asarray(original, float), atol=12)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "L"),
        ("JPEG", "CMYK"),
        ("PNG", "RGBA"),
        ("PNG", "LA"),
        ("WEBP", "RGB"),
    ],
)
def test_each_color_mode_decodes_to_rgb(original, image_format, mode):
    assert_similar(decode_photo(create_image_file(original.convert(mode), image_format)), original)


def test_progressive_jpeg_is_decoded(original):
    assert_similar(decode_photo(create_image_file(original, "JPEG", progressive=True)), original)


def test_16_bit_samples_are_scaled(original):
    image = Image.fromarray(np.asarray(original.convert("L"), np.uint16) * 257)

    assert_similar(decode_photo(create_image_file(image, "PNG")), original)


def test_transparent_pixels_become_white():
    photo = decode_photo(create_image_file(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("orientation", TRANSPOSE_BY_ORIENTATION)
def test_exif_orientation_is_applied(original, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = original.transpose(TRANSPOSE_BY_ORIENTATION[orientation])

    assert_similar(decode_photo(create_image_file(stored, "JPEG", exif=exif)), original)


def test_metadata_is_removed(original):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Camera maker"

    photo = decode_photo(create_image_file(original, "JPEG", exif=exif, comment="Private"))

    assert (photo.info, dict(photo.getexif())) == ({}, {})


def test_large_photo_is_reduced_to_2000_pixels():
    file = create_image_file(Image.new("RGB", (4032, 3024)), "JPEG")

    assert decode_photo(file).size == (2000, 1500)


@pytest.mark.parametrize("side_length", [7100, 14000])
def test_photo_over_50_megapixels_is_refused_from_its_header(side_length):
    header = create_image_file(Image.new("1", (side_length, side_length)), "PNG").read(100)

    with pytest.raises(PhotoTooLargeError):
        decode_photo(BytesIO(header))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_refused(image_format):
    content = create_image_file(Image.radial_gradient("L"), image_format).read()

    with pytest.raises(InvalidPhotoError):
        decode_photo(BytesIO(content[: len(content) // 2]))


@pytest.mark.parametrize("content", [b"", b"plain text"])
def test_file_that_is_no_image_is_refused(content):
    with pytest.raises(InvalidPhotoError):
        decode_photo(BytesIO(content))


def test_unsupported_format_is_refused(original):
    with pytest.raises(InvalidPhotoError):
        decode_photo(create_image_file(original, "GIF"))
