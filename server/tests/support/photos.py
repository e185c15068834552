from contextlib import contextmanager
from io import BytesIO

from PIL import Image

# How a camera stores the upright image under each EXIF orientation other than 1.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def list_stored_photos(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


BLANK_PHOTO = encode_image(Image.new("RGB", (60, 80), "gray"))


@contextmanager
def make_photo_directory_unwritable(settings):
    """Put a file at the directory's path. Unlike a permission change, this also stops root."""
    directory = settings.photo_directory
    directory.mkdir(exist_ok=True)
    backup_directory = directory.rename(directory.with_suffix(".backup"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        backup_directory.rename(directory)
