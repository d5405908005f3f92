"""The web pages that the app stores require. They work without the app and without JavaScript."""

from typing import Annotated, get_args

from fastapi import APIRouter, Depends, Form, Header, Request, status
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from app.auth.errors import IncorrectPasswordError
from app.auth.schemas import LoginRequest
from app.auth.service import AccountServiceDep
from app.rate_limits.dependencies import limit_requests_per_address
from app.rate_limits.service import RateLimitExceededError
from app.schemas import Language, Text
from app.templating import templates
from app.translations import load_translations

LANGUAGES: tuple[Language, ...] = get_args(Language)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Vary": "Accept-Language",
}

router = APIRouter(include_in_schema=False)


async def get_language(lang: str = "", accept_language: Annotated[str, Header()] = "") -> Language:
    """Prefer `?lang=`, then the browser's languages, which it lists in order of preference."""
    for tag in [lang, *accept_language.split(",")]:
        for language in LANGUAGES:
            if tag.strip().lower().startswith(language):
                return language
    return "en"


PageLanguage = Annotated[Language, Depends(get_language)]


@router.get("/privacy")
def show_privacy_page(request: Request, language: PageLanguage) -> HTMLResponse:
    return render_page(request, "privacy", language)


@router.get("/delete-account")
def show_deletion_form(request: Request, language: PageLanguage) -> HTMLResponse:
    return render_page(request, "delete_account", language)


@router.post("/delete-account")
def submit_deletion_form(
    request: Request,
    language: PageLanguage,
    accounts: AccountServiceDep,
    email: Annotated[Text, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        # Not a dependency, so that exceeding the limit renders the form instead of JSON.
        limit_requests_per_address(
            request, accounts.session, accounts.settings, accounts.client_address
        )
        credentials = LoginRequest(email=email, password=password)
        accounts.delete_account(credentials.email, credentials.password)
    except (ValidationError, IncorrectPasswordError):
        status_code, error_key = status.HTTP_403_FORBIDDEN, "incorrect_credentials"
    except RateLimitExceededError:
        status_code, error_key = status.HTTP_429_TOO_MANY_REQUESTS, "rate_limited"
    else:
        return render_page(request, "account_deleted", language)
    return render_page(
        request, "delete_account", language, status_code, email=email, error_key=error_key
    )


def render_page(
    request: Request,
    name: str,
    language: Language,
    status_code: int = status.HTTP_200_OK,
    **context: str,
) -> HTMLResponse:
    """`name` identifies both the template and its section of the translations."""
    translations = load_translations(language)
    return templates.TemplateResponse(
        request,
        f"pages/{name}.html",
        {"language": language, "translations": translations, "text": translations[name], **context},
        status_code,
        PAGE_HEADERS,
    )
