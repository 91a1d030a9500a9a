"""Sends requests generated from the OpenAPI description to the app, in process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from windrow.main import create_api, create_app

OPERATIONS = [(path, method) for path, methods in create_api().openapi()["paths"].items() for method in methods]
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]


@pytest.fixture(scope="module")
def api_schema(settings, mail_queue):
    return schemathesis.openapi.from_asgi("/openapi.json", create_app(settings, mail_queue))


@pytest.fixture
def owner_headers(owner, workspace):
    workspace.create_work_entry(
        owner, timeLines=[workspace.build_time_line()], quantityLines=[workspace.build_quantity_line()]
    )
    return owner.headers


@pytest.mark.parametrize(("path", "method"), OPERATIONS)
@seed(1)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_generated_request_gets_a_documented_response(api_schema, owner_headers, path, method, data):
    operation = api_schema[path][method]
    case = data.draw(strategies.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))

    case.call_and_validate(headers=owner_headers, checks=CHECKS)
