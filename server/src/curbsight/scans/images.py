"""Encodes the stored photo and its thumbnail."""

from io import BytesIO

from fastapi import UploadFile
from PIL import Image

from curbsight.errors import ApiError, ErrorCode
from curbsight.vision.photo import InvalidPhotoError, PhotoTooLargeError, decode_photo

MAX_PHOTO_BYTES = 15 * 1024 * 1024
# The worker reads the stored photo, so small print has to survive the compression.
PHOTO_QUALITY = 90
THUMBNAIL_QUALITY = 80
THUMBNAIL_SIZE = (320, 320)


def convert_upload(upload: UploadFile) -> bytes:
    """Return the uploaded image as an upright JPEG without metadata."""
    if upload.size is not None and upload.size > MAX_PHOTO_BYTES:
        message = f"photo: file has more than {MAX_PHOTO_BYTES:,} bytes"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message, field="photo")
    try:
        photo = decode_photo(upload.file)
    except PhotoTooLargeError as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"photo: {error}", field="photo") from error
    except InvalidPhotoError as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, f"photo: {error}", field="photo") from error
    return _encode_jpeg(photo, PHOTO_QUALITY)


def create_thumbnail(stored_photo: bytes) -> bytes:
    image = Image.open(BytesIO(stored_photo))
    # A gap of 1 lets the JPEG decoder do most of the scaling.
    image.thumbnail(THUMBNAIL_SIZE, reducing_gap=1)
    return _encode_jpeg(image, THUMBNAIL_QUALITY)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()
