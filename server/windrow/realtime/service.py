import asyncio
from datetime import UTC, datetime

from fastapi import WebSocket
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from windrow.auth.access_tokens import AccessClaims, decode_access_token
from windrow.auth.dependencies import get_detached_membership
from windrow.auth.errors import InvalidTokenError
from windrow.core.settings import Settings
from windrow.realtime.announcements import ChangeScope
from windrow.realtime.schemas import AuthenticationMessage
from windrow.realtime.subscriptions import Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
CHANGED_MESSAGE = {"type": "changed"}


async def receive_claims(websocket: WebSocket, settings: Settings) -> AccessClaims:
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        message = AuthenticationMessage.model_validate_json(event.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError("first message must be { token }") from error
    return decode_access_token(settings, message.token)


async def send_changes(websocket: WebSocket, claims: AccessClaims, subscription: Subscription) -> None:
    membership = await run_in_threadpool(get_detached_membership, claims, websocket)
    # The device may have missed a commit before it subscribed.
    await websocket.send_json(CHANGED_MESSAGE)
    while True:
        scopes = await subscription.receive_scopes()
        if ChangeScope.ACCESS in scopes:
            membership = await run_in_threadpool(get_detached_membership, claims, websocket)
        if membership.is_owner or scopes != {ChangeScope.WORK_ENTRIES}:
            await websocket.send_json(CHANGED_MESSAGE)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_subscription(websocket: WebSocket, claims: AccessClaims, subscription: Subscription) -> None:
    """Return when the client disconnects. Raise InvalidTokenError when its token expires or loses access."""
    tasks = [
        asyncio.create_task(send_changes(websocket, claims, subscription)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    remaining_seconds = (claims.expires_at - datetime.now(UTC)).total_seconds()
    try:
        finished_tasks, _ = await asyncio.wait(tasks, timeout=remaining_seconds, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    if not finished_tasks:
        raise InvalidTokenError("access token expired")
    for task in finished_tasks:
        task.result()
