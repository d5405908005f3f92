"""Run the API with the development settings and the fake mail sender."""

import argparse

import uvicorn

from app.factory import create_app
from dev.mail import FakeMailSender, create_mail_router
from dev.platforms.settings import DEFAULT_PLATFORMS_PORT
from dev.settings import create_development_settings

# Longer than any client keeps an idle connection. At the default of 5 s, the server can close a
# connection just as a client reuses it.
KEEP_ALIVE_TIMEOUT_S = 620


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--name", help="database name (default: that of DATABASE_URL, or lanecall)")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--platforms-port", type=int, default=DEFAULT_PLATFORMS_PORT)
    arguments = parser.parse_args()

    settings = create_development_settings(arguments.name, arguments.platforms_port)
    mail_sender = FakeMailSender()
    app = create_app(settings, mail_sender)
    app.include_router(create_mail_router(mail_sender))
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
    )


if __name__ == "__main__":
    main()
