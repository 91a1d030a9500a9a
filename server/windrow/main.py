"""The application factory: `uvicorn windrow.main:create_app --factory`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from windrow.core.database import create_database_engine
from windrow.core.errors import ErrorBody, add_error_handlers
from windrow.core.settings import Settings
from windrow.health.router import router as health_router

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# Level 9 doubles the time of a full pull and saves 7 % of its bytes.
GZIP_LEVEL = 4


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(
        title="Windrow API",
        version="1.0.0",
        responses={"4XX": {"model": ErrorBody}},
        max_body_size=DEFAULT_MAX_BODY_BYTES,
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"])
    add_error_handlers(app)
    app.include_router(health_router)
    return app
