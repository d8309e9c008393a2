"""Sends generated bad requests to every route. FUZZ_EXAMPLES and FUZZ_SEED select a longer or a different run."""

import copy
import os

import hypothesis
import pytest
from hypothesis import strategies

from chipmark_api import schemas
from chipmark_api.main import create_base_app
from dev.config import UNLIMITED_AUTH_REQUESTS
from tests.api_requests import post_content, post_json, pull_page, push_changes
from tests.factories import EMAIL, LATER, PASSWORD, build_club, build_delete, build_session, build_upsert

OPERATIONS = {
    (method.upper(), path): operation
    for path, item in create_base_app().openapi()["paths"].items()
    for method, operation in item.items()
}
BODY_PATHS = [path for (_, path), operation in OPERATIONS.items() if "requestBody" in operation]
QUERY_PARAMETERS = [
    (path, parameter["name"]) for (_, path), operation in OPERATIONS.items() for parameter in operation.get("parameters", [])
]
VALID_BODIES = {
    "/auth/signup": {"email": "new@example.com", "password": PASSWORD},
    "/auth/signin": {"email": EMAIL, "password": PASSWORD},
    "/auth/google": {"id_token": "a.b.c"},
    "/auth/reset-request": {"email": EMAIL, "language": "en"},
    "/auth/reset-confirm": {"email": EMAIL, "reset_code": "12345678", "password": PASSWORD},
    "/sync": {"expected_wiped_at": None, "changes": []},
    "/data/wipe": {"expected_wiped_at": None},
}
BOUNDARY_STRINGS = [
    "",
    "\0",
    "x" * 10_000,
    "9" * 400,
    "2027-01-09T10:00:00",
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]
BOUNDARY_VALUES = [*BOUNDARY_STRINGS, "\ud800", None, True, -1, 2**31, 10**400, float("nan"), float("inf"), [], {}]

strings = (
    strategies.sampled_from(BOUNDARY_STRINGS)
    | strategies.text()
    | strategies.datetimes().map(lambda value: f"{value.isoformat()}Z")
)
scalars = strategies.sampled_from(BOUNDARY_VALUES) | strategies.integers() | strategies.floats() | strings
json_values = scalars | strategies.lists(scalars, max_size=3) | strategies.dictionaries(strategies.text(), scalars, max_size=3)


def generate_examples(**argument_strategies):
    """The examples of one test share an account, because no stored state may cause a 500 either."""
    apply_seed = hypothesis.seed(int(os.environ.get("FUZZ_SEED", 1)))
    apply_settings = hypothesis.settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLES", 10)),
        deadline=None,
        suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture, hypothesis.HealthCheck.too_slow],
    )
    return lambda test: apply_seed(apply_settings(hypothesis.given(**argument_strategies)(test)))


def add_boundary_examples(test):
    for value in BOUNDARY_VALUES:
        test = hypothesis.example(replacement=value)(test)
    return test


def generate_mutations(document, replacement):
    """Yields one copy of document per node, with that node replaced."""
    yield replacement
    if isinstance(document, dict | list):
        for key in document if isinstance(document, dict) else range(len(document)):
            for mutated_child in generate_mutations(document[key], replacement):
                mutated_document = copy.copy(document)
                mutated_document[key] = mutated_child
                yield mutated_document


def assert_no_server_error(response):
    assert response.status_code < 500
    assert response.is_success or schemas.ErrorResponse.model_validate_json(response.content)


@pytest.fixture
def client(client):
    """Keeps one event loop for the many requests of a test; otherwise TestClient starts one per request."""
    with client:
        yield client


@pytest.fixture(autouse=True)
def lift_address_limit(settings):
    settings.auth_requests_per_address = UNLIMITED_AUTH_REQUESTS


@pytest.mark.parametrize("path", BODY_PATHS)
@generate_examples(replacement=json_values)
@add_boundary_examples
def test_mutated_body_causes_no_server_error(client, path, replacement):
    for body in generate_mutations(VALID_BODIES[path], replacement):
        assert_no_server_error(post_json(client, path, body))


@pytest.mark.parametrize("path", BODY_PATHS)
@generate_examples(content=strategies.binary())
def test_binary_body_causes_no_server_error(client, path, content):
    assert_no_server_error(post_content(client, path, content))


@generate_examples(replacement=json_values)
@add_boundary_examples
def test_mutated_change_causes_no_server_error(client, club, replacement):
    valid_changes = [
        build_upsert("profiles", pull_page(client)["profile"] | {"updated_at": LATER}),
        build_upsert("clubs", build_club()),
        build_upsert("sessions", build_session(club)),
        build_delete("sessions", build_session(club)),
    ]
    # The unknown club rolls each push back, so that no mutation is ignored as a repeat of a stored row.
    rollback_change = build_upsert("sessions", build_session(build_club()))

    for valid_change in valid_changes:
        for change in generate_mutations(valid_change, replacement):
            assert_no_server_error(push_changes(client, [change, rollback_change]))


@pytest.mark.parametrize(("path", "parameter_name"), QUERY_PARAMETERS)
@generate_examples(value=strings)
def test_query_parameter_causes_no_server_error(client, path, parameter_name, value):
    assert_no_server_error(client.get(path, params={parameter_name: value}))


@pytest.mark.parametrize(("method", "path"), list(OPERATIONS))
@generate_examples(token=strategies.text("eyJ0aW.=-_é "))
def test_bearer_token_causes_no_server_error(anonymous_client, method, path, token):
    assert_no_server_error(anonymous_client.request(method, path, headers={"Authorization": f"Bearer {token}".encode()}))
