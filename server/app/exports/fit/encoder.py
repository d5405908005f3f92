import zlib

from app.exports.fit.binary import Message, encode_file
from app.exports.fit.pool import build_pool_messages, build_pool_session_fields
from app.exports.fit.profile import (
    ACTIVITY,
    EVENT,
    FILE_ID,
    FILE_TYPE_ACTIVITY,
    LAP,
    MANUFACTURER_DEVELOPMENT,
    SESSION,
    Event,
    EventType,
)
from app.exports.fit.summary import build_total_fields, get_elapsed_duration_s
from app.exports.fit.track import build_track_messages
from app.sync.schemas.workouts import Workout

FIT_FILE_NAME = "swim.fit"
FIT_MEDIA_TYPE = "application/vnd.ant.fit"


def encode_workout(workout: Workout) -> bytes:
    """Encode a FIT activity file. The bytes depend on nothing but `workout`."""
    start_ts = workout.start_at.timestamp()
    end_ts = start_ts + get_elapsed_duration_s(workout)
    has_lengths = workout.mode == "pool" and len(workout.segments) > 0
    swim_messages = list(
        build_pool_messages(workout) if has_lengths else build_track_messages(workout)
    )
    lap_count = sum(message.type is LAP for message in swim_messages)
    return encode_file(
        [
            build_file_id_message(workout),
            build_timer_message(EventType.START, start_ts),
            *swim_messages,
            build_timer_message(EventType.STOP_ALL, end_ts),
            build_session_message(workout, lap_count),
            build_activity_message(workout, end_ts),
        ]
    )


def build_file_id_message(workout: Workout) -> Message:
    return Message(
        FILE_ID,
        {
            "type": FILE_TYPE_ACTIVITY,
            "manufacturer": MANUFACTURER_DEVELOPMENT,
            "product": 0,
            # FIT serial numbers are 32-bit integers, and the meter's is text.
            "serial_number": zlib.crc32(workout.serial.encode()),
            "time_created": workout.start_at.timestamp(),
        },
    )


def build_timer_message(event_type: EventType, timestamp: float) -> Message:
    return Message(EVENT, {"timestamp": timestamp, "event": Event.TIMER, "event_type": event_type})


def build_session_message(workout: Workout, lap_count: int) -> Message:
    fields = build_total_fields(Event.SESSION, workout) | {
        "first_lap_index": 0,
        "num_laps": lap_count,
        # Without `weight_kg`, `calories` is based on a default weight.
        "total_calories": None if workout.weight_kg is None else workout.calories,
    }
    if workout.mode == "pool":
        fields |= build_pool_session_fields(workout)
    return Message(SESSION, fields)


def build_activity_message(workout: Workout, end_ts: float) -> Message:
    return Message(
        ACTIVITY,
        {
            "timestamp": end_ts,
            "total_timer_time": workout.duration_s,
            "num_sessions": 1,
            "local_timestamp": end_ts + workout.utc_offset_min * 60,
        },
    )
