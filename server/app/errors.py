import logging

from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError

logger = logging.getLogger(__name__)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the input that FastAPI's handler echoes, which can be a password or invalid as JSON."""
    detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
    return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
    logger.error("Database operation failed: %s", error.orig)
    return JSONResponse({"detail": "Database unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE)
