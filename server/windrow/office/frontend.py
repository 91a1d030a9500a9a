"""Serves the exported office client from the API's own origin."""

from pathlib import Path

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # react-native-web writes its styles inline.
        "style-src 'self' 'unsafe-inline'",
        # Photos are fetched with the bearer token or picked from disk, and are then shown and read as blobs.
        "img-src 'self' blob: data:",
        "connect-src 'self' blob: data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)

PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    # The page names the hashed bundle of one release, so the browser must revalidate it.
    "Cache-Control": "no-cache",
}


class PageHeadersMiddleware:
    """Adds PAGE_HEADERS to every HTML response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if headers.get("Content-Type", "").startswith("text/html"):
                    headers.update(PAGE_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def add_office_client(app: FastAPI, office_directory: Path) -> None:
    """Raise RuntimeError if office_directory holds no index.html."""
    app.frontend("/", directory=office_directory, fallback="index.html")
    app.add_middleware(PageHeadersMiddleware)
