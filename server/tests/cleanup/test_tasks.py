from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, update

from tests.accounts import expire_rows, invite_member, list_invitations, request_reset_code, reset_password
from tests.photos import build_image, download_photo, upload_photo
from windrow.cleanup.tasks import clean_up_storage
from windrow.core.celery import create_celery_app
from windrow.media.files import get_media_path
from windrow.models import AttemptCounter, Invitation, Media, RefreshToken, VerificationCode

pytestmark = pytest.mark.usefixtures("worker_settings")


@pytest.fixture
def photo_id(worker):
    photo_id = str(uuid4())
    upload_photo(worker, photo_id, build_image()).raise_for_status()
    return photo_id


@pytest.fixture
def advance_days(begin_session, photo_id):
    """Runs the cleanup, and then makes the photo day_count days older."""

    def advance_days(day_count):
        clean_up_storage()
        age = timedelta(days=day_count)
        values = {"created_at": Media.created_at - age, "unreferenced_since": Media.unreferenced_since - age}
        with begin_session() as session:
            session.execute(update(Media).filter_by(id=UUID(photo_id)).values(values))

    return advance_days


def test_beat_schedules_the_task(worker_settings):
    schedule = create_celery_app(worker_settings).conf.beat_schedule

    assert [entry["task"] for entry in schedule.values()] == [clean_up_storage.name]


@pytest.mark.parametrize("model", [AttemptCounter, RefreshToken, VerificationCode])
def test_expired_rows_are_deleted(model, anonymous_client, worker, begin_session):
    request_reset_code(anonymous_client, worker.email)
    expire_rows(begin_session, model)

    clean_up_storage()

    with begin_session() as session:
        assert session.scalar(select(func.count()).select_from(model)) == 0


def test_valid_token_and_code_are_kept(anonymous_client, worker):
    code = request_reset_code(anonymous_client, worker.email)

    clean_up_storage()

    assert worker.has_access()
    assert reset_password(anonymous_client, worker.email, code).is_success


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_expired_invitation_is_listed_for_30_days(owner, email, begin_session, day_count, expected_count):
    invite_member(owner, email)
    with begin_session() as session:
        expires_at = datetime.now(UTC) - timedelta(days=day_count)
        session.execute(update(Invitation).filter_by(email=email).values(expires_at=expires_at))

    clean_up_storage()

    assert len(list_invitations(owner)) == expected_count


@pytest.mark.parametrize(("day_count", "is_kept"), [(89, True), (91, False)])
def test_unreferenced_photo_is_deleted_after_90_days(settings, worker, photo_id, advance_days, day_count, is_kept):
    advance_days(day_count)

    clean_up_storage()

    assert get_media_path(settings.media_directory, worker.company_id, photo_id).exists() == is_kept


def test_photo_that_an_entry_names_late_is_kept(worker, workspace, photo_id, advance_days):
    advance_days(91)
    workspace.create_work_entry(worker, photoIds=[photo_id])

    clean_up_storage()

    assert download_photo(worker, photo_id).is_success


def test_old_photo_just_removed_from_its_entry_is_kept(worker, workspace, photo_id, advance_days):
    work_entry = workspace.create_work_entry(worker, photoIds=[photo_id])
    advance_days(91)
    worker.update_record("workEntries", work_entry, {"photoIds": []})

    clean_up_storage()

    assert download_photo(worker, photo_id).is_success
