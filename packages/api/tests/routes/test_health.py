from fastapi.testclient import TestClient

from chipmark_api.main import create_app
from tests.api_requests import get_error
from tests.factories import build_settings


def test_health_replies_200_when_the_database_responds(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_replies_503_when_the_database_is_unreachable(mailer, google_verifier, tmp_path):
    settings = build_settings(database_url=f"postgresql:///chipmark?host={tmp_path}")
    app = create_app(settings=settings, mailer=mailer, google_verifier=google_verifier)

    assert get_error(TestClient(app).get("/health")) == (503, "database_unavailable")
