from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def list_stored_photos(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


BLANK_PHOTO = encode_image(Image.new("RGB", (60, 80), "gray"))
