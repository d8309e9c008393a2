from chipmark_api.models import Base
from tests.api_requests import authorize, delete_sessions, get_error, pull_page, push_sessions, request_reset, sign_in, sign_up
from tests.factories import build_session


def test_delete_account_replies_204(client):
    assert client.delete("/account").status_code == 204


def test_delete_account_leaves_only_its_id(client, club, execute_sql):
    user_id = pull_page(client)["profile"]["id"]
    push_sessions(client, build_session(club))
    delete_sessions(client, build_session(club))
    request_reset(client)

    client.delete("/account")

    table_names = Base.metadata.tables.keys() - {"rate_limit_counters"}
    remaining_rows = [(name, row) for name in table_names for row in execute_sql(f"SELECT to_json({name}) FROM {name}")]
    assert remaining_rows == [("deleted_accounts", {"id": user_id})]


def test_other_tokens_of_a_deleted_account_get_account_deleted(client, anonymous_client):
    second_client = authorize(anonymous_client, sign_in(anonymous_client))

    client.delete("/account")

    assert get_error(second_client.get("/sync")) == (401, "account_deleted")


def test_email_of_a_deleted_account_can_sign_up_with_a_new_id(client):
    user_id = pull_page(client)["profile"]["id"]
    client.delete("/account")

    assert sign_up(client).json()["profile"]["id"] != user_id
