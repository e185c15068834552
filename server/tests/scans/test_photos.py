from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageStat

from tests.support.photos import TRANSPOSE_BY_ORIENTATION, encode_image
from training.rendering.pole import render_pole

# Out of 255. JPEG compression stays below it; a flipped or inverted sign is far above it.
MAX_MEAN_PIXEL_DIFFERENCE = 3


@pytest.fixture(scope="module")
def pole():
    return render_pole([["2 HOUR PARKING", "8AM - 6PM"]]).reduce(3)


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def measure_difference(image, expected_image):
    assert image.size == expected_image.size
    difference = ImageChops.difference(image.convert("L"), expected_image.convert("L"))
    return ImageStat.Stat(difference).mean[0]


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGB", "JPEG", {"exif": create_exif(ExifTags.Base.Orientation, 1)}),
        ("RGB", "JPEG", {"progressive": True}),
        ("L", "JPEG", {}),
        ("CMYK", "JPEG", {}),
        ("RGBA", "PNG", {}),
        ("RGB", "WEBP", {}),
    ],
)
def test_reader_gets_the_same_pixels_from_every_encoding(
    account, sign_reader, pole, mode, image_format, options
):
    account.create_scan(photo=encode_image(pole.convert(mode), image_format, **options))

    assert measure_difference(sign_reader.photos[0], pole) < MAX_MEAN_PIXEL_DIFFERENCE


@pytest.mark.parametrize("orientation", TRANSPOSE_BY_ORIENTATION)
def test_reader_gets_an_upright_photo_from_every_orientation(
    account, sign_reader, pole, orientation
):
    stored_image = pole.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    exif = create_exif(ExifTags.Base.Orientation, orientation)

    account.create_scan(photo=encode_image(stored_image, exif=exif))

    assert measure_difference(sign_reader.photos[0], pole) < MAX_MEAN_PIXEL_DIFFERENCE


def test_photo_is_stored_without_metadata(account, pole):
    exif = create_exif(ExifTags.Base.Artist, "PRIVATE")
    scan = account.create_scan(
        photo=encode_image(pole, exif=exif, comment="PRIVATE", xmp=b"PRIVATE")
    )

    response = account.get(f"/scans/{scan['id']}/photo")

    assert b"PRIVATE" not in response.raise_for_status().content


def test_png_upload_is_served_as_jpeg(account, pole):
    scan = account.create_scan(photo=encode_image(pole, "PNG"))

    response = account.get(f"/scans/{scan['id']}/photo")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_thumbnail_is_a_small_copy(account):
    scan = account.create_scan(photo=encode_image(Image.new("RGB", (1500, 2000))))

    response = account.get(f"/scans/{scan['id']}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == (240, 320)


def test_shared_caches_may_not_store_a_photo(account):
    response = account.get(f"/scans/{account.create_scan()['id']}/photo")

    assert response.headers["Cache-Control"].startswith("private")
