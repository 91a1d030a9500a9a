from tests.accounts import NEW_PASSWORD, post_code_request, request_reset_code, reset_password
from tests.devices import Device, get_error_code, log_in


def change_password(device, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.request("POST", "/password/change", json=body)


def list_login_statuses(device):
    """Return the status of a sign-in with the initial password, and with NEW_PASSWORD."""
    return [log_in(device.client, device.email, password).status_code for password in (device.password, NEW_PASSWORD)]


def test_reset_replaces_the_password(anonymous_client, worker):
    reset_password(anonymous_client, worker.email, request_reset_code(anonymous_client, worker.email))

    assert list_login_statuses(worker) == [400, 200]


def test_reset_ends_access_at_once(anonymous_client, worker):
    reset_password(anonymous_client, worker.email, request_reset_code(anonymous_client, worker.email))

    assert not worker.has_access()


def test_earlier_code_works_after_a_second_request(anonymous_client, worker):
    first_code = request_reset_code(anonymous_client, worker.email)
    request_reset_code(anonymous_client, worker.email)

    assert reset_password(anonymous_client, worker.email, first_code).status_code == 204


def test_reset_invalidates_every_code_of_the_user(anonymous_client, worker):
    codes = [request_reset_code(anonymous_client, worker.email) for _ in range(2)]
    reset_password(anonymous_client, worker.email, codes[0])

    assert {get_error_code(reset_password(anonymous_client, worker.email, code)) for code in codes} == {"invalid_code"}


def test_code_does_not_reset_another_account(anonymous_client, owner, worker):
    code = request_reset_code(anonymous_client, worker.email)

    assert get_error_code(reset_password(anonymous_client, owner.email, code)) == "invalid_code"


def test_reset_request_does_not_reveal_an_account(anonymous_client, owner, email):
    responses = [
        post_code_request(anonymous_client, "/password/reset-code", address) for address in (owner.email, email)
    ]

    assert [response.status_code for response in responses] == [204, 204]


def test_unknown_address_gets_a_mail_without_a_code(anonymous_client, email):
    assert request_reset_code(anonymous_client, email) is None


def test_change_replaces_the_password(worker):
    change_password(worker, worker.password)

    assert list_login_statuses(worker) == [400, 200]


def test_change_needs_the_current_password(worker):
    assert get_error_code(change_password(worker, "incorrect")) == "incorrect_password"


def test_change_signs_out_only_the_other_devices(client, worker):
    other_device = Device(client, worker.email, worker.password)

    change_password(worker, worker.password)

    assert (worker.has_access(), other_device.has_access()) == (True, False)
