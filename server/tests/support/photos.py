from contextlib import contextmanager
from io import BytesIO

from PIL import Image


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
