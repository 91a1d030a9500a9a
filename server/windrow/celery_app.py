"""The entry point of the worker and of beat: `celery --app windrow.celery_app worker`."""

from windrow.core.celery import create_celery_app
from windrow.core.settings import WorkerSettings

app = create_celery_app(WorkerSettings())
