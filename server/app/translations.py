import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from app.schemas import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_translations(language: Language) -> dict[str, Any]:
    """Return the text of the web pages and mails in `language`."""
    return tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
