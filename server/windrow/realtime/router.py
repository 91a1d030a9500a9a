from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState

from windrow.auth.errors import InvalidTokenError
from windrow.core.settings import SettingsDependency
from windrow.realtime.service import receive_claims, serve_subscription

router = APIRouter()


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, settings: SettingsDependency) -> None:
    """Receive `{token}`, then send `{type: "changed"}` whenever the device should pull."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await receive_claims(websocket, settings)
            with websocket.app.state.subscription_registry.open_subscription(claims.company_id) as subscription:
                await serve_subscription(websocket, claims, subscription)
        except InvalidTokenError as error:
            if websocket.client_state is WebSocketState.CONNECTED:
                await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
