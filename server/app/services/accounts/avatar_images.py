"""Re-encodes an uploaded image, so that only its pixels are stored."""

from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from app.services.accounts.errors import ImageTooLargeError, InvalidImageError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
AVATAR_SIZE = (512, 512)
UPLOAD_FORMATS = ["JPEG", "PNG", "WEBP"]

# A JPEG decodes at a reduced scale; the other formats need memory for every pixel.
MAX_JPEG_PIXEL_COUNT = 4096 * 4096
MAX_OTHER_PIXEL_COUNT = 2048 * 2048


def decode_square_image(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=UPLOAD_FORMATS) as image:
        is_jpeg = isinstance(image, JpegImageFile)
        max_pixel_count = MAX_JPEG_PIXEL_COUNT if is_jpeg else MAX_OTHER_PIXEL_COUNT
        if image.width * image.height > max_pixel_count:
            raise Image.DecompressionBombError(f"size={image.size} is too large to decode")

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
    except Exception as error:
        # Malformed data makes Pillow raise anything from OSError to IndexError and struct.error.
        raise InvalidImageError from error

    # A new image inherits no EXIF, XMP, comment or colour profile.
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(image, mask=image)
    output = BytesIO()
    avatar.save(output, "JPEG", quality=85)
    return output.getvalue()
