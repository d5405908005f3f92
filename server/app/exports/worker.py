"""The export worker's entry point: `python -m app.exports.worker`."""

import logging
import signal
from datetime import UTC, datetime
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler

from app.config import Settings
from app.database import create_database_engine
from app.exports.outcomes import RetryPolicy
from app.exports.platforms.registry import create_http_client, create_platform_clients
from app.exports.processor import ExportProcessor

POLL_INTERVAL_S = 1


def run_worker(settings: Settings, policy: RetryPolicy) -> None:
    """Send due exports until SIGINT or SIGTERM, then finish the current one and return."""
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    # APScheduler warns about each poll that it skips while the previous one is still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)

    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())

    with create_http_client() as http_client:
        processor = ExportProcessor(
            create_database_engine(settings.database_url),
            create_platform_clients(settings.exports, http_client),
            settings.secret_key,
            policy,
        )
        scheduler = BackgroundScheduler(timezone=UTC)
        scheduler.add_job(
            process_due_exports,
            "interval",
            args=[processor, stop_event],
            seconds=POLL_INTERVAL_S,
            next_run_time=datetime.now(UTC),
        )
        scheduler.start()
        stop_event.wait()
        scheduler.shutdown()


def process_due_exports(processor: ExportProcessor, stop_event: Event) -> None:
    while not stop_event.is_set():
        if not processor.process_next_export():
            return


if __name__ == "__main__":
    run_worker(Settings(), RetryPolicy())
