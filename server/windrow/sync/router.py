from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from windrow.auth.dependencies import AccessClaimsDependency
from windrow.auth.service import authenticate_membership
from windrow.core.database import EngineDependency, SnapshotEngineDependency
from windrow.core.limits import MAX_PUSH_BYTES
from windrow.sync.pull_service import pull_page
from windrow.sync.push_service import push_items
from windrow.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], max_body_size=MAX_PUSH_BYTES)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    claims: AccessClaimsDependency, engine: SnapshotEngineDependency, since: str | None = None
) -> Response:
    """Return the records that changed after the cursor in since, one page at a time."""
    with Session(engine) as session, session.begin():
        page_json = pull_page(session, authenticate_membership(session, claims), since)
    return Response(page_json, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.post("/push", response_model=PushResponse)
def push_changes(body: PushRequest, claims: AccessClaimsDependency, engine: EngineDependency) -> Response:
    """Apply each item at most once. An invalid item is rejected alone, unless it has no valid id."""
    with Session(engine) as session, session.begin():
        results = push_items(session, authenticate_membership(session, claims), body.items)
    return Response(PushResponse(results=results).model_dump_json(by_alias=True), media_type="application/json")
