from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.accounts.requests import (
    create_team_with_invitee,
    encode_image,
    pull_by_type,
    upload_avatar,
)
from tests.sync_client import get_cursor


def store_and_open_avatar(client, content):
    avatar_url = upload_avatar(client, content).json()["avatarUrl"]
    return Image.open(BytesIO(client.get(avatar_url).content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_upload_is_stored_as_a_square_jpeg(client, image_format, mode):
    avatar = store_and_open_avatar(client, encode_image(Image.new(mode, (80, 60)), image_format))

    assert (avatar.format, avatar.size) == ("JPEG", (512, 512))


def test_avatar_is_served_without_a_token(client, anonymous_client):
    avatar_url = upload_avatar(client, encode_image()).json()["avatarUrl"]

    assert anonymous_client.get(avatar_url).headers["Content-Type"] == "image/jpeg"


def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private")

    avatar_url = upload_avatar(client, content).json()["avatarUrl"]

    assert content.count(b"private") == 3
    assert b"private" not in client.get(avatar_url).content


def test_orientation_is_applied_to_the_pixels(client):
    image = Image.new("RGB", (100, 100), "black")
    image.paste("white", (0, 0, 100, 50))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    avatar = store_and_open_avatar(client, encode_image(image, exif=exif))

    assert avatar.getpixel((256, 10)) == (0, 0, 0)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image()[:700], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_file_that_is_not_a_supported_image_is_refused(client, content):
    response = upload_avatar(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_file_over_5_mb_is_refused(client):
    content = encode_image().ljust(5 * 1024 * 1024 + 1)

    assert upload_avatar(client, content).json()["code"] == "image_too_large"


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupted_file_is_stored_or_refused_without_a_server_error(client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Ada"})
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif)

    variants = [content[:index] + b"\x05" + content[index + 1 :] for index in range(20, 80)]

    assert {upload_avatar(client, variant).status_code for variant in variants} == {200, 422}


def test_12_megapixel_jpeg_is_accepted(client):
    assert upload_avatar(client, encode_image(Image.new("L", (4032, 3024)))).status_code == 200


@pytest.mark.parametrize(("image_format", "width"), [("JPEG", 4097), ("PNG", 2049)])
def test_small_file_with_too_many_pixels_is_refused(client, image_format, width):
    content = encode_image(Image.new("L", (width, width)), image_format)

    assert upload_avatar(client, content).json()["code"] == "image_too_large"


def test_replaced_avatar_is_no_longer_served(client):
    first_url = upload_avatar(client, encode_image()).json()["avatarUrl"]

    upload_avatar(client, encode_image())

    assert client.get(first_url).status_code == 404


def test_deleting_the_avatar_removes_its_file(client, settings):
    upload_avatar(client, encode_image())

    response = client.delete("/account/avatar")

    assert response.json()["avatarUrl"] is None
    assert list(settings.avatar_directory.iterdir()) == []


def test_new_avatar_reaches_teammates(client, other_client):
    create_team_with_invitee(client, other_client.email)
    cursor = get_cursor(other_client)

    avatar_url = upload_avatar(client, encode_image()).json()["avatarUrl"]

    [member] = pull_by_type(other_client, "teamMember", since=cursor)
    assert member["avatarUrl"] == avatar_url
