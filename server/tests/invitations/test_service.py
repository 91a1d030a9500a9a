from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.accounts import accept_invitation, invite_member, list_invitations, post_invitation
from tests.devices import get_error_code


def revoke_first_invitation(device, owner):
    return device.request("DELETE", f"/invitations/{list_invitations(owner)[0]['id']}")


def test_list_holds_only_the_invitations_of_the_company(owner, other_owner, email):
    invite_member(owner, email, displayName="Driver 1")
    invite_member(other_owner, email, displayName="Driver 2")

    assert [invitation["displayName"] for invitation in list_invitations(owner)] == ["Driver 1"]


def test_code_is_not_stored(owner, email, begin_session):
    code = invite_member(owner, email)

    with begin_session() as session:
        stored_text = session.scalar(text("SELECT string_agg(invitations::text, '') FROM invitations"))

    assert code.replace(" ", "") not in stored_text.replace(" ", "")


def test_mail_to_a_new_user_has_the_chosen_language(owner, email, mail_queue):
    invite_member(owner, email, language="de")

    assert mail_queue.get_last_mail(email).subject == "Einladung zu Test Contracting in Windrow"


def test_mail_to_an_existing_user_has_their_own_language(owner, other_owner, mail_queue):
    invite_member(owner, other_owner.email, language="de")

    assert mail_queue.get_last_mail(other_owner.email).subject == "Join Test Contracting on Windrow"


def test_list_does_not_reveal_an_account_through_its_language(owner, other_owner):
    invite_member(owner, other_owner.email, language="de")

    assert list_invitations(owner)[0]["language"] == "de"


def test_second_invitation_invalidates_the_first_code(client, owner, email):
    first_code = invite_member(owner, email, role="owner")
    invite_member(owner, email, role="worker")

    assert get_error_code(accept_invitation(client, email, first_code)) == "invalid_code"


def test_revoked_invitation_cannot_be_accepted(client, owner, email):
    code = invite_member(owner, email)

    revoke_first_invitation(owner, owner)

    assert get_error_code(accept_invitation(client, email, code)) == "invalid_code"


def test_other_company_cannot_revoke_an_invitation(owner, other_owner, email):
    invite_member(owner, email)

    assert get_error_code(revoke_first_invitation(other_owner, owner)) == "not_found"


def test_member_cannot_be_invited(owner, worker):
    assert get_error_code(post_invitation(owner, worker.email.upper())) == "already_member"


def test_staff_record_of_another_company_is_refused(owner, other_owner, email):
    staff = other_owner.create_record("staff", {"name": "Driver 1"})

    assert get_error_code(post_invitation(owner, email, staffId=staff["id"])) == "staff_unavailable"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", ""), ("DELETE", "/{}")])
def test_worker_cannot_manage_invitations(worker, method, suffix):
    assert get_error_code(worker.request(method, "/invitations" + suffix.format(uuid4()))) == "forbidden"
