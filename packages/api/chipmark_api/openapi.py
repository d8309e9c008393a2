"""`python -m chipmark_api.openapi` rewrites openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from chipmark_api.main import create_base_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_base_app().openapi(), indent=4) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
