from datetime import UTC, datetime

from celery import shared_task

from windrow.cleanup.service import delete_expired_rows, delete_unreferenced_media
from windrow.core.celery import CLEAN_UP_TASK_NAME
from windrow.core.database import open_transaction
from windrow.core.settings import WorkerSettings
from windrow.media.files import get_media_path


@shared_task(name=CLEAN_UP_TASK_NAME)
def clean_up_storage() -> None:
    settings = WorkerSettings()
    now = datetime.now(UTC)
    with open_transaction(settings.database_url) as session:
        deleted_media = delete_unreferenced_media(session, now)
        paths = [get_media_path(settings.media_directory, media.company_id, media.id) for media in deleted_media]
        delete_expired_rows(session, now)
    for path in paths:
        path.unlink(missing_ok=True)
