import os
import re
import signal
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient

from chipmark_api.services.google_verifier import GoogleIdTokenVerifier
from dev.app import create_dev_app
from dev.databases import API_DIRECTORY
from tests.api_requests import get_error, request_reset, sign_in_with_google
from tests.factories import build_settings

DEV_COMMAND = [sys.executable, "-m", "dev", "--host", "127.0.0.1", "--port", "0"]


def read_until(stream, marker):
    output = ""
    for line in stream:
        output += line
        if marker in line:
            return output
    pytest.fail(f"the process exited before printing {marker!r}:\n{output}")


def test_temporary_database_is_dropped_on_sigterm(execute_sql):
    command = [*DEV_COMMAND, "--temporary-database"]
    with subprocess.Popen(command, cwd=API_DIRECTORY, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True) as process:
        output = read_until(process.stdout, "Uvicorn running")

        process.send_signal(signal.SIGTERM)
        process.communicate()

    [database_name] = re.findall(r"chipmark_temporary_\w+", output)
    assert database_name not in execute_sql("SELECT datname FROM pg_database")


def test_unreachable_database_gives_one_line_without_the_password(tmp_path):
    environment = os.environ | {"DATABASE_URL": f"postgresql://golfer:secret@/chipmark?host={tmp_path}"}

    result = subprocess.run(DEV_COMMAND, cwd=API_DIRECTORY, env=environment, capture_output=True, text=True)

    assert result.returncode == 1
    assert re.fullmatch(r"Cannot use PostgreSQL at postgresql://golfer:\*\*\*@/chipmark.* or set DATABASE_URL\.\n", result.stderr)


def test_dev_app_allows_cross_origin_requests():
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization",
    }

    response = TestClient(create_dev_app(build_settings())).options("/account", headers=headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "*")


@pytest.mark.usefixtures("client")
def test_dev_app_prints_the_reset_mail(settings, capsys):
    with TestClient(create_dev_app(settings)) as dev_client:
        request_reset(dev_client)

    assert re.search(r"^[0-9]{8}$", capsys.readouterr().out, re.MULTILINE)


def test_dev_app_uses_the_real_verifier_when_client_ids_are_set():
    app = create_dev_app(build_settings(google_client_ids=["ios-client"]))

    assert isinstance(app.state.context.google_verifier, GoogleIdTokenVerifier)


def test_fake_google_verifier_rejects_any_other_token(anonymous_client):
    assert get_error(sign_in_with_google(anonymous_client, "another-token")) == (401, "invalid_google_token")
