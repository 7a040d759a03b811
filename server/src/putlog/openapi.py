"""Print the OpenAPI document, with no settings and no database: `python -m putlog.openapi`."""

import json
from typing import Any

from fastapi import FastAPI

from putlog.api import create_api_router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Putlog", version="1.0.0")
    app.include_router(create_api_router())
    return app.openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
