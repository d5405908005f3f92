"""Run the export worker against the fake server: `python -m dev.platforms.worker`."""

import argparse
from datetime import timedelta

from app.exports.outcomes import RetryPolicy
from app.exports.worker import run_worker
from dev.platforms.settings import DEFAULT_PLATFORMS_PORT
from dev.settings import create_development_settings

# Short delays, so that a failure, a rate limit or a crash reaches its final status in seconds.
RETRY_POLICY = RetryPolicy(
    max_attempt_count=3,
    first_retry_delay=timedelta(seconds=0.5),
    rate_limit_delay=timedelta(seconds=2),
    lease_duration=timedelta(seconds=20),
)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--name", help="database name (default: that of DATABASE_URL, or lanecall)")
    parser.add_argument("--platforms-port", type=int, default=DEFAULT_PLATFORMS_PORT)
    arguments = parser.parse_args()
    run_worker(create_development_settings(arguments.name, arguments.platforms_port), RETRY_POLICY)


if __name__ == "__main__":
    main()
