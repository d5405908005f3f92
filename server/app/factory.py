import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import OperationalError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.auth.router import router as auth_router
from app.config import Settings
from app.database import Database
from app.errors import handle_database_error, handle_validation_error
from app.exports.platforms.registry import create_http_client, create_platform_clients
from app.exports.router import router as exports_router
from app.health import router as health_router
from app.mail import MailSender
from app.middleware import NoStoreMiddleware
from app.pages.router import router as pages_router
from app.sync.listener import ChangeListener
from app.sync.live import router as live_router
from app.sync.router import router as sync_router

# Fits the largest workout that the app can import.
MAX_BODY_BYTES = 4_000_000
# Higher levels cost several times the CPU for a slightly smaller page.
GZIP_LEVEL = 4
# About the number of objects in one page or batch. At the default of 700, the garbage collector
# runs dozens of times in each request.
GC_THRESHOLD = 50_000


def create_app(settings: Settings, mail_sender: MailSender) -> FastAPI:
    app = FastAPI(
        title="Lanecall",
        version="1.1.0",
        lifespan=run_lifespan,
        exception_handlers={
            RequestValidationError: handle_validation_error,
            OperationalError: handle_database_error,
        },
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.mail_sender = mail_sender
    app.state.database = Database(settings.database_url, settings.database_pool_size)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.http_client = create_http_client()
    app.state.platform_clients = create_platform_clients(settings.exports, app.state.http_client)

    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    app.include_router(auth_router)
    app.include_router(sync_router)
    app.include_router(live_router)
    app.include_router(exports_router)
    app.include_router(pages_router)
    app.include_router(health_router)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GC_THRESHOLD)
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(app.state.change_listener.listen_forever)
        yield
        task_group.cancel_scope.cancel()
    app.state.http_client.close()
    app.state.database.engine.dispose()
