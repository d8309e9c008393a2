from chipmark_api.openapi import OPENAPI_PATH, render_openapi_document


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()
