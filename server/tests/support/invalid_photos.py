from PIL import Image

from tests.support.photos import encode_image

# Each value creates the content of a file that the API must refuse.
INVALID_PHOTOS = {
    "empty": lambda: b"",
    "truncated": lambda: encode_image(Image.effect_noise((400, 400), 64))[:20_000],
    "64 MB": lambda: bytes(64_000_000),
    "64 megapixels": lambda: encode_image(Image.new("1", (8_000, 8_000)), "PNG"),
    "decompression bomb": lambda: encode_image(Image.new("1", (15_000, 15_000)), "PNG"),
}
