"""Re-encodes an uploaded image, so that only its pixels are stored."""

from io import BytesIO

from PIL import Image, ImageOps

from app.services.accounts.errors import ImageTooLargeError, InvalidImageError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 4096 * 4096
AVATAR_SIZE = (512, 512)
UPLOAD_FORMATS = ["JPEG", "PNG", "WEBP"]

# Pillow's decoders report malformed data with any of these.
DECODE_ERRORS = (OSError, SyntaxError, ValueError)


def decode_square_image(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=UPLOAD_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError

        image.draft("RGB", AVATAR_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        return ImageOps.fit(image, AVATAR_SIZE).convert("RGBA")


def encode_avatar(upload: bytes) -> bytes:
    """Returns a square, upright JPEG without metadata."""
    if len(upload) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError

    try:
        image = decode_square_image(upload)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except DECODE_ERRORS as error:
        raise InvalidImageError from error

    # A new image inherits no EXIF, XMP, comment or colour profile.
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(image, mask=image)
    output = BytesIO()
    avatar.save(output, "JPEG", quality=85)
    return output.getvalue()
