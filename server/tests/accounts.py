"""The requests of the flows that use a mailed code."""

from datetime import UTC, datetime

from sqlalchemy import update

NEW_PASSWORD = "a new password"


def get_last_code(client, email):
    return client.app.state.mail_queue.get_last_mail(email).code


def post_code_request(client, path, email, language="en"):
    return client.post(path, json={"email": email, "language": language})


def request_reset_code(client, email):
    post_code_request(client, "/password/reset-code", email).raise_for_status()
    return get_last_code(client, email)


def request_registration_code(client, email):
    post_code_request(client, "/registration/code", email).raise_for_status()
    return get_last_code(client, email)


def reset_password(client, email, code):
    return client.post("/password/reset", json={"email": email, "code": code, "newPassword": NEW_PASSWORD})


def build_invitation(email, **overrides):
    return {"email": email, "displayName": "Driver 1", "role": "worker", "language": "en", **overrides}


def post_invitation(owner, email, **overrides):
    return owner.request("POST", "/invitations", json=build_invitation(email, **overrides))


def invite_member(owner, email, **overrides):
    """Return the mailed code."""
    post_invitation(owner, email, **overrides).raise_for_status()
    return get_last_code(owner.client, email)


def list_invitations(owner):
    return owner.request("GET", "/invitations").json()


def accept_invitation(client, email, code, password=NEW_PASSWORD):
    return client.post("/invitations/accept", json={"email": email, "code": code, "password": password})


def expire_rows(begin_session, model, **filters):
    with begin_session() as session:
        session.execute(update(model).filter_by(**filters).values(expires_at=datetime.now(UTC)))
