from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.photos import build_image, download_photo, upload_photo
from windrow.core.limits import MAX_PHOTO_BYTES
from windrow.media.files import get_media_path


@pytest.fixture
def media_id():
    return str(uuid4())


def test_upload_answers_with_id_and_url(worker, media_id):
    assert upload_photo(worker, media_id, build_image()).json() == {"id": media_id, "url": f"/media/{media_id}"}


@pytest.mark.parametrize("image_format", ["jpeg", "png", "webp"])
def test_member_downloads_a_photo_with_the_type_of_its_content(owner, worker, media_id, image_format):
    content = build_image(image_format)
    upload_photo(worker, media_id, content)

    response = download_photo(owner, media_id)

    assert (response.content, response.headers["Content-Type"]) == (content, f"image/{image_format}")


def test_another_company_cannot_download_a_photo(worker, other_owner, media_id):
    upload_photo(worker, media_id, build_image())

    assert download_photo(other_owner, media_id).status_code == 404


@pytest.mark.parametrize("second_uploader", ["worker", "other_owner"])
def test_second_upload_of_an_id_does_not_replace_the_photo(request, worker, media_id, second_uploader):
    upload_photo(worker, media_id, build_image())

    upload_photo(request.getfixturevalue(second_uploader), media_id, build_image("PNG")).raise_for_status()

    assert download_photo(worker, media_id).content == build_image()


def test_concurrent_uploads_of_an_id_store_one_file(settings, worker, media_id):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda content: upload_photo(worker, media_id, content), [build_image()] * 4))

    assert [response.status_code for response in responses] == [200] * 4
    assert [path.name for path in (settings.media_directory / worker.company_id).iterdir()] == [media_id]


def test_repeated_upload_replaces_a_lost_file(settings, worker, media_id):
    upload_photo(worker, media_id, build_image())
    get_media_path(settings.media_directory, worker.company_id, media_id).unlink()

    upload_photo(worker, media_id, build_image())

    assert download_photo(worker, media_id).content == build_image()


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image()[:30], build_image("WEBP")[:20]],
    ids=["empty", "svg", "gif", "truncated jpeg", "truncated webp"],
)
def test_other_content_is_refused(worker, media_id, content):
    response = upload_photo(worker, media_id, content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(MAX_PHOTO_BYTES, 200), (MAX_PHOTO_BYTES + 1, 413)])
def test_photo_size_is_limited(worker, media_id, byte_count, expected_status):
    assert upload_photo(worker, media_id, build_image().ljust(byte_count, b"\0")).status_code == expected_status


def test_id_must_be_a_uuid(worker):
    assert upload_photo(worker, "../photo", build_image()).status_code == 422
