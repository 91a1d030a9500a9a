"""The application factory: `uvicorn windrow.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from windrow.auth.router import router as auth_router
from windrow.core.celery import create_celery_app
from windrow.core.database import create_database_engine
from windrow.core.errors import ErrorBody, add_error_handlers
from windrow.core.settings import BrokerSettings, Settings
from windrow.health.router import router as health_router
from windrow.imports.router import router as imports_router
from windrow.invitations.router import router as invitations_router
from windrow.mail.queue import CeleryMailQueue, MailQueue
from windrow.media.router import router as media_router
from windrow.members.router import router as members_router
from windrow.office.frontend import add_office_client
from windrow.password_changes.router import router as password_changes_router
from windrow.realtime.listener import run_listener
from windrow.realtime.router import router as realtime_router
from windrow.realtime.subscriptions import SubscriptionRegistry
from windrow.registration.router import router as registration_router
from windrow.sync.router import router as sync_router

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# Level 9 doubles the time of a full pull and saves 7 % of its bytes.
GZIP_LEVEL = 4


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Without this, each full collection scans every imported module and stalls all requests for about 100 ms.
    gc.freeze()
    listener_task = asyncio.create_task(run_listener(app.state.settings.database_url, app.state.subscription_registry))
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the app with its routes but without settings, which is enough to write the OpenAPI file."""
    app = FastAPI(
        title="Windrow API",
        version="1.0.0",
        responses={"4XX": {"model": ErrorBody}},
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third party's server.
        docs_url=None,
        redoc_url=None,
        lifespan=run_lifespan,
    )
    add_error_handlers(app)
    # Routers are matched in order, and nearly every request is a sync.
    app.include_router(sync_router)
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(password_changes_router)
    app.include_router(registration_router)
    app.include_router(invitations_router)
    app.include_router(members_router)
    app.include_router(realtime_router)
    app.include_router(media_router)
    app.include_router(imports_router)
    return app


def create_app(settings: Settings | None = None, mail_queue: MailQueue | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.mail_queue = mail_queue or CeleryMailQueue(create_celery_app(BrokerSettings()))
    app.state.engine = create_database_engine(settings.database_url)
    app.state.snapshot_engine = app.state.engine.execution_options(isolation_level="REPEATABLE READ")
    app.state.subscription_registry = SubscriptionRegistry()
    if settings.office_directory is not None:
        add_office_client(app, settings.office_directory)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"])
    return app
