import random
import uuid
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from accounts.models import Profile
from accounts.tests.factories import UserFactory
from core.limits import MAX_IMAGE_BYTES
from library.tests.factories import UserBookFactory
from uploads.models import Upload
from uploads.tests.factories import UploadFactory
from uploads.tests.files import encode_image, encode_recording

MEDIA_ID = uuid.UUID("11111111-1111-4111-8111-111111111111")
URL = f"/api/v1/uploads/{MEDIA_ID}"


def put_file(client, content, purpose="annotation"):
    return client.put(f"{URL}?purpose={purpose}", content, content_type="application/octet-stream")


def download_image(client):
    return Image.open(BytesIO(client.get(URL).content))


def test_the_owner_downloads_an_uploaded_image(user_client):
    assert put_file(user_client, encode_image()).status_code == 204

    response = user_client.get(URL)

    assert response["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (40, 20)


def test_a_repeated_upload_keeps_the_first_file(user_client):
    put_file(user_client, encode_image((40, 20)))

    assert put_file(user_client, encode_image((10, 10))).status_code == 204
    assert download_image(user_client).size == (40, 20)


def test_an_image_loses_its_metadata(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret"
    put_file(user_client, encode_image(exif=exif, comment="secret", xmp=b"secret"))

    assert b"secret" not in user_client.get(URL).content


def test_an_image_is_turned_upright(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    put_file(user_client, encode_image((40, 20), exif=exif))

    assert download_image(user_client).size == (20, 40)


def test_an_avatar_is_scaled_down(user_client):
    put_file(user_client, encode_image((2048, 1024)), "avatar")

    assert download_image(user_client).size == (512, 256)


def test_transparent_pixels_become_white(user_client):
    put_file(user_client, encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert download_image(user_client).getpixel((0, 0)) == (255, 255, 255)


def test_a_story_card_stays_lossless_at_full_size(user_client):
    put_file(user_client, encode_image((1080, 1920), "PNG"), "card")

    image = download_image(user_client)

    assert (image.format, image.size) == ("PNG", (1080, 1920))


def test_a_recording_is_served_unchanged(user_client):
    content = encode_recording(30 * 60)
    put_file(user_client, content, "recording")

    response = user_client.get(URL)

    assert (response["Content-Type"], response.content) == ("audio/mp4", content)


@pytest.mark.parametrize(
    ("purpose", "create_content"),
    [
        ("cover", lambda: encode_image() + bytes(MAX_IMAGE_BYTES)),
        ("cover", lambda: encode_image((8000, 7000), "PNG", "1", 0)),
        ("recording", lambda: encode_recording(31 * 60)),
    ],
    ids=["bytes", "pixels", "minutes"],
)
def test_a_file_past_a_limit_is_refused(user_client, purpose, create_content):
    response = put_file(user_client, create_content(), purpose)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
    assert not Upload.objects.exists()


@pytest.mark.parametrize(
    ("purpose", "content"),
    [
        ("cover", b""),
        ("cover", b"<svg xmlns='http://www.w3.org/2000/svg'/>"),
        ("cover", encode_image((400, 400))[:900]),
        ("cover", encode_image(image_format="TIFF")),
        ("cover", encode_recording(1)),
        ("recording", b""),
        ("recording", encode_image()),
        ("recording", encode_recording(1)[:30]),
    ],
    ids=range(8),
)
def test_a_file_of_the_wrong_format_is_refused(user_client, purpose, content):
    response = put_file(user_client, content, purpose)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_file")


def encode_image_with_exif(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "A photographer"
    return encode_image(image_format=image_format, exif=exif)


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize(
    ("purpose", "content"),
    [
        *[("cover", encode_image_with_exif(name)) for name in ("JPEG", "PNG", "WEBP", "GIF")],
        ("recording", encode_recording(1)),
    ],
    ids=["JPEG", "PNG", "WEBP", "GIF", "M4A"],
)
def test_a_corrupted_file_is_stored_or_refused(user_client, purpose, content):
    generator = random.Random(1)
    for _ in range(40):
        corrupted = bytearray(content)
        corrupted[generator.randrange(min(len(content), 120))] = generator.randrange(256)

        assert put_file(user_client, bytes(corrupted), purpose).status_code in (204, 400, 413)
        Upload.objects.all().delete()


@pytest.mark.parametrize("purpose", ["", "video", "%00"])
def test_an_unknown_purpose_is_refused(user_client, purpose):
    assert put_file(user_client, encode_image(), purpose).status_code == 400


def test_an_anonymous_caller_can_neither_read_nor_write(anonymous_client, db):
    UploadFactory(id=MEDIA_ID)

    assert anonymous_client.get(URL).status_code == 401
    assert put_file(anonymous_client, encode_image()).status_code == 401


def test_another_user_can_neither_read_nor_replace_a_file(user_client):
    upload = UploadFactory(id=MEDIA_ID)

    assert user_client.get(URL).status_code == 404
    assert put_file(user_client, encode_image()).status_code == 404
    assert Upload.objects.get().owner == upload.owner


@pytest.mark.parametrize(
    ("purpose", "expected_status"),
    [("cover", 200), ("annotation", 404), ("recording", 404), ("card", 404)],
)
def test_only_a_shareable_file_is_served_with_a_public_book(user_client, purpose, expected_status):
    owner = UserFactory()
    Profile.objects.filter(user=owner).update(is_public=True)
    UploadFactory(id=MEDIA_ID, owner=owner, purpose=purpose)
    UserBookFactory(user=owner, visibility="public", cover_media_id=MEDIA_ID)

    assert user_client.get(URL).status_code == expected_status


def test_a_row_without_its_file_is_not_found(user_client, user):
    upload = UploadFactory(id=MEDIA_ID, owner=user)
    upload.file.storage.delete(upload.file.name)

    assert user_client.get(URL).status_code == 404
