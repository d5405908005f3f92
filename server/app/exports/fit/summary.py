"""The fields that length, lap and session messages have in common."""

from app.exports.fit.binary import FieldValues
from app.exports.fit.profile import SPORT_SWIMMING, SWIM_STROKES, Event, EventType, SubSport
from app.sync.schemas.workouts import Workout


def calculate_speed(distance_m: float, duration_s: float) -> float | None:
    """Return metres per second, or None when `duration_s` is below FIT's resolution of 1 ms."""
    return distance_m / duration_s if duration_s >= 0.001 else None


def get_elapsed_duration_s(workout: Workout) -> int:
    # `elapsed_duration_s` could be the smaller of the two, which FIT does not allow.
    return max(workout.elapsed_duration_s, workout.duration_s)


def build_time_fields(
    event: Event, *, index: int, start_ts: float, elapsed_s: float, timer_s: float
) -> FieldValues:
    return {
        "timestamp": start_ts + elapsed_s,
        "message_index": index,
        "event": event,
        "event_type": EventType.STOP,
        "start_time": start_ts,
        "total_elapsed_time": elapsed_s,
        "total_timer_time": timer_s,
    }


def build_total_fields(event: Event, workout: Workout) -> FieldValues:
    """Copy the totals that the app calculated. The timer time is swim time, without rests."""
    time_fields = build_time_fields(
        event,
        index=0,
        start_ts=workout.start_at.timestamp(),
        elapsed_s=get_elapsed_duration_s(workout),
        timer_s=workout.duration_s,
    )
    return time_fields | {
        "sport": SPORT_SWIMMING,
        "sub_sport": SubSport.LAP_SWIMMING if workout.mode == "pool" else SubSport.OPEN_WATER,
        "total_distance": workout.distance_m,
        "avg_speed": calculate_speed(workout.distance_m, workout.duration_s),
        "swim_stroke": SWIM_STROKES[workout.style],
    }
