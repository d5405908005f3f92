"""A swim without lengths: a record for each track point, in one lap."""

from collections.abc import Iterator
from itertools import pairwise

from app.exports.fit.binary import Message
from app.exports.fit.profile import LAP, RECORD, Event
from app.exports.fit.summary import build_total_fields, calculate_speed, get_elapsed_duration_s
from app.sync.schemas.workouts import TrackPoint, Workout

SEMICIRCLES_PER_180_DEGREES: int = 2**31


def build_track_messages(workout: Workout) -> Iterator[Message]:
    if workout.track:
        yield from build_position_records(workout.track)
    else:
        yield from build_start_and_end_records(workout)
    yield Message(LAP, build_total_fields(Event.LAP, workout))


def build_position_records(track: list[TrackPoint]) -> Iterator[Message]:
    for previous, point in pairwise([track[0], *track]):
        duration_s = (point.ts - previous.ts).total_seconds()
        yield Message(
            RECORD,
            {
                "timestamp": point.ts.timestamp(),
                "position_lat": convert_to_semicircles(point.lat),
                "position_long": convert_to_semicircles(point.lon),
                "distance": point.distance_m,
                "speed": calculate_speed(point.distance_m - previous.distance_m, duration_s),
            },
        )


def build_start_and_end_records(workout: Workout) -> Iterator[Message]:
    """An activity file requires records, even when the meter had no GPS fix."""
    start_ts = workout.start_at.timestamp()
    end_ts = start_ts + get_elapsed_duration_s(workout)
    yield Message(RECORD, {"timestamp": start_ts, "distance": 0})
    yield Message(RECORD, {"timestamp": end_ts, "distance": workout.distance_m})


def convert_to_semicircles(degrees: float) -> int:
    semicircles = round(degrees / 180 * SEMICIRCLES_PER_180_DEGREES)
    # +180 degrees overflows a signed 32-bit integer, and is the same meridian as -180.
    return -semicircles if semicircles == SEMICIRCLES_PER_180_DEGREES else semicircles
