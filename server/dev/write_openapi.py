"""Write openapi.json, from which the app's API types are generated. Needs no database."""

import json
from pathlib import Path

from app.factory import create_app
from dev.mail import FakeMailSender
from dev.settings import create_development_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    document = create_app(create_development_settings(), FakeMailSender()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
