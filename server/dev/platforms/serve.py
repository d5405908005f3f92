"""Serve the fake server on loopback: `python -m dev.platforms.serve`."""

import argparse

import uvicorn
from fastapi import FastAPI, Request, Response

from dev.platforms import consent, control, intervals_icu, strava
from dev.platforms.settings import DEFAULT_PLATFORMS_PORT
from dev.platforms.store import PlatformStore


def create_platforms_app(store: PlatformStore) -> FastAPI:
    app = FastAPI(title="Fake export platforms")
    app.state.store = store
    for router in (consent.router, control.router, intervals_icu.router, strava.router):
        app.include_router(router)

    @app.exception_handler(strava.StravaFaultError)
    def handle_strava_fault(_request: Request, error: strava.StravaFaultError) -> Response:
        return error.response

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=DEFAULT_PLATFORMS_PORT)
    port = parser.parse_args().port
    app = create_platforms_app(PlatformStore())
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    main()
