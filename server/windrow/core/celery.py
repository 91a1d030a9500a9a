from celery import Celery
from celery.schedules import crontab

from windrow.core.settings import BrokerSettings

SEND_MAIL_TASK_NAME = "windrow.send_mail"
CLEAN_UP_TASK_NAME = "windrow.clean_up"


def create_celery_app(settings: BrokerSettings) -> Celery:
    celery_app = Celery("windrow", broker=settings.redis_url, include=["windrow.cleanup.tasks", "windrow.mail.tasks"])
    celery_app.conf.update(
        task_default_queue=settings.queue_name,
        beat_schedule={"clean-up": {"task": CLEAN_UP_TASK_NAME, "schedule": crontab(hour="2", minute="0")}},
        # With the defaults, publishing to an unresponsive Redis blocks the request indefinitely.
        task_publish_retry=False,
        broker_transport_options={"socket_connect_timeout": 1, "socket_timeout": 1, "max_retries": 0},
    )
    return celery_app
