"""The WebSocket that relays a user's own scan progress."""

import anyio
from anyio import to_thread
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from curbsight.auth.schemas import SessionToken
from curbsight.auth.sessions import InvalidTokenError, authenticate_token
from curbsight.dependencies import AppServices
from curbsight.errors import OUTAGE_ERRORS
from curbsight.scans.schemas import ProgressReady
from curbsight.services import Services

TOKEN_TIMEOUT_SECONDS = 10
IDLE_TOKEN_CHECK_SECONDS = 60

router = APIRouter()


@router.websocket("/scans/progress")
async def stream_progress(services: AppServices, websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        token = await _receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_relay_events, services, websocket, token)
            await _wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()
    except* WebSocketDisconnect:
        pass
    except* (InvalidTokenError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    """Read the token from the first message. In the URL, it would reach proxy logs."""
    with anyio.fail_after(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SessionToken.model_validate_json(message.get("text") or "").token


async def _relay_events(services: Services, websocket: WebSocket, token: str) -> None:
    user_session = await to_thread.run_sync(authenticate_token, services, token)
    async with services.progress_channel.subscribe_to_user(user_session.user_id) as subscription:
        await websocket.send_text(ProgressReady(type="ready").model_dump_json())
        while True:
            event = await subscription.receive_event(IDLE_TOKEN_CHECK_SECONDS)
            # The token can be revoked while the socket is open.
            await to_thread.run_sync(authenticate_token, services, token)
            if event is not None:
                await websocket.send_text(event.model_dump_json())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
