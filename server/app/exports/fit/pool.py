"""A pool swim: a length and a record for each length or rest, and a lap for each segment."""

from collections.abc import Iterator
from dataclasses import dataclass

from app.exports.fit.binary import FieldValues, Message
from app.exports.fit.profile import (
    LAP,
    LENGTH,
    POOL_LENGTH_UNITS,
    RECORD,
    SPORT_SWIMMING,
    SWIM_STROKES,
    Event,
    LengthType,
    SubSport,
)
from app.exports.fit.summary import build_time_fields, calculate_speed
from app.sync.schemas.fields import DistanceUnit
from app.sync.schemas.workouts import Lap, Segment, Workout

METRES_PER_UNIT: dict[DistanceUnit, float] = {"m": 1, "yd": 0.9144}


@dataclass(frozen=True)
class Length:
    """One length of the pool. FIT represents a rest as an idle length."""

    type: LengthType
    elapsed_s: float
    timer_s: float = 0
    distance_m: float = 0
    stroke_count: int = 0
    swim_stroke: int | None = None


def build_pool_messages(workout: Workout) -> Iterator[Message]:
    timestamp = workout.start_at.timestamp()
    distance_m = 0.0
    length_index = 0
    yield Message(RECORD, {"timestamp": timestamp, "distance": distance_m, "speed": None})

    for lap_index, lengths in enumerate(split_workout(workout)):
        lap_message = build_lap_message(lengths, lap_index, length_index, timestamp)
        for length in lengths:
            yield build_length_message(length, length_index, timestamp)
            length_index += 1
            timestamp += length.elapsed_s
            distance_m += length.distance_m
            speed = calculate_speed(length.distance_m, length.elapsed_s)
            yield Message(RECORD, {"timestamp": timestamp, "distance": distance_m, "speed": speed})
        yield lap_message


def build_pool_session_fields(workout: Workout) -> FieldValues:
    lengths = [length for lap_lengths in split_workout(workout) for length in lap_lengths]
    return build_count_fields(lengths) | {
        "pool_length": get_pool_length_m(workout),
        "pool_length_unit": POOL_LENGTH_UNITS[workout.pool_unit],
    }


def get_pool_length_m(workout: Workout) -> float:
    return (workout.pool_length or 0) * METRES_PER_UNIT[workout.pool_unit]


def split_workout(workout: Workout) -> list[list[Length]]:
    return [split_segment(segment, get_pool_length_m(workout)) for segment in workout.segments]


def split_segment(segment: Segment, pool_length_m: float) -> list[Length]:
    if segment.kind == "rest":
        return [Length(LengthType.IDLE, elapsed_s=segment.duration_s)]
    return [length for lap in segment.laps for length in split_lap(lap, pool_length_m)]


def split_lap(lap: Lap, pool_length_m: float) -> list[Length]:
    """Divide the time and strokes evenly, giving leftover strokes to the first lengths."""
    stroke_count, remainder = divmod(lap["strokes"], lap["lengths"])
    duration_s = lap["durationS"] / lap["lengths"]
    return [
        Length(
            LengthType.ACTIVE,
            elapsed_s=duration_s,
            timer_s=duration_s,
            distance_m=pool_length_m,
            stroke_count=stroke_count + 1 if index < remainder else stroke_count,
            swim_stroke=SWIM_STROKES[lap["style"]],
        )
        for index in range(lap["lengths"])
    ]


def build_length_message(length: Length, index: int, start_ts: float) -> Message:
    time_fields = build_time_fields(
        Event.LENGTH,
        index=index,
        start_ts=start_ts,
        elapsed_s=length.elapsed_s,
        timer_s=length.timer_s,
    )
    fields = time_fields | {
        "length_type": length.type,
        "total_strokes": length.stroke_count,
        "avg_speed": calculate_speed(length.distance_m, length.timer_s),
        "swim_stroke": length.swim_stroke,
    }
    return Message(LENGTH, fields)


def build_lap_message(
    lengths: list[Length], index: int, first_length_index: int, start_ts: float
) -> Message:
    elapsed_s = sum(length.elapsed_s for length in lengths)
    timer_s = sum(length.timer_s for length in lengths)
    distance_m = sum(length.distance_m for length in lengths)
    time_fields = build_time_fields(
        Event.LAP, index=index, start_ts=start_ts, elapsed_s=elapsed_s, timer_s=timer_s
    )
    fields = time_fields | {
        **build_count_fields(lengths),
        "sport": SPORT_SWIMMING,
        "sub_sport": SubSport.LAP_SWIMMING,
        "first_length_index": first_length_index,
        "total_distance": distance_m,
        "avg_speed": calculate_speed(distance_m, timer_s),
        "swim_stroke": get_lap_swim_stroke(lengths),
    }
    return Message(LAP, fields)


def build_count_fields(lengths: list[Length]) -> FieldValues:
    return {
        "num_lengths": len(lengths),
        "num_active_lengths": sum(length.type == LengthType.ACTIVE for length in lengths),
        "total_strokes": sum(length.stroke_count for length in lengths),
    }


def get_lap_swim_stroke(lengths: list[Length]) -> int | None:
    swim_strokes = {length.swim_stroke for length in lengths}
    return swim_strokes.pop() if len(swim_strokes) == 1 else SWIM_STROKES["mixed"]
