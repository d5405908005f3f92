"""The messages, fields and enum values of the FIT profile that a swim needs."""

from dataclasses import dataclass
from enum import IntEnum

from app.sync.schemas.fields import DistanceUnit, Style

# FIT counts seconds from 1989-12-31T00:00:00Z.
FIT_EPOCH_UNIX_S = 631_065_600


@dataclass(frozen=True)
class BaseType:
    number: int
    struct_format: str
    valid_values: range
    invalid_value: int


@dataclass(frozen=True)
class FieldType:
    """A value is stored as the integer nearest to `(value + offset) * scale`."""

    number: int
    base_type: BaseType
    scale: float = 1
    offset: int = 0


@dataclass(frozen=True)
class MessageType:
    number: int
    fields: dict[str, FieldType]


ENUM = BaseType(0x00, "<B", range(0xFF), 0xFF)
UINT16 = BaseType(0x84, "<H", range(0xFFFF), 0xFFFF)
SINT32 = BaseType(0x85, "<i", range(-0x8000_0000, 0x7FFF_FFFF), 0x7FFF_FFFF)
UINT32 = BaseType(0x86, "<I", range(0xFFFF_FFFF), 0xFFFF_FFFF)
UINT32Z = BaseType(0x8C, "<I", range(1, 0x1_0000_0000), 0)


def define_time_field(number: int) -> FieldType:
    """Define a field that takes Unix seconds."""
    return FieldType(number, UINT32, offset=-FIT_EPOCH_UNIX_S)


TIMESTAMP = define_time_field(253)
SUMMARY_FIELDS = {
    "timestamp": TIMESTAMP,
    "message_index": FieldType(254, UINT16),
    "event": FieldType(0, ENUM),
    "event_type": FieldType(1, ENUM),
    "start_time": define_time_field(2),
}

FILE_ID = MessageType(
    0,
    {
        "type": FieldType(0, ENUM),
        "manufacturer": FieldType(1, UINT16),
        "product": FieldType(2, UINT16),
        "serial_number": FieldType(3, UINT32Z),
        "time_created": define_time_field(4),
    },
)
EVENT = MessageType(
    21,
    {"timestamp": TIMESTAMP, "event": FieldType(0, ENUM), "event_type": FieldType(1, ENUM)},
)
RECORD = MessageType(
    20,
    {
        "timestamp": TIMESTAMP,
        "position_lat": FieldType(0, SINT32),
        "position_long": FieldType(1, SINT32),
        "distance": FieldType(5, UINT32, scale=100),
        "speed": FieldType(6, UINT16, scale=1000),
    },
)
LENGTH = MessageType(
    101,
    {
        **SUMMARY_FIELDS,
        "total_elapsed_time": FieldType(3, UINT32, scale=1000),
        "total_timer_time": FieldType(4, UINT32, scale=1000),
        "total_strokes": FieldType(5, UINT16),
        "avg_speed": FieldType(6, UINT16, scale=1000),
        "swim_stroke": FieldType(7, ENUM),
        "length_type": FieldType(12, ENUM),
    },
)
LAP = MessageType(
    19,
    {
        **SUMMARY_FIELDS,
        "total_elapsed_time": FieldType(7, UINT32, scale=1000),
        "total_timer_time": FieldType(8, UINT32, scale=1000),
        "total_distance": FieldType(9, UINT32, scale=100),
        "total_strokes": FieldType(10, UINT32),
        "avg_speed": FieldType(13, UINT16, scale=1000),
        "sport": FieldType(25, ENUM),
        "num_lengths": FieldType(32, UINT16),
        "first_length_index": FieldType(35, UINT16),
        "swim_stroke": FieldType(38, ENUM),
        "sub_sport": FieldType(39, ENUM),
        "num_active_lengths": FieldType(40, UINT16),
    },
)
SESSION = MessageType(
    18,
    {
        **SUMMARY_FIELDS,
        "sport": FieldType(5, ENUM),
        "sub_sport": FieldType(6, ENUM),
        "total_elapsed_time": FieldType(7, UINT32, scale=1000),
        "total_timer_time": FieldType(8, UINT32, scale=1000),
        "total_distance": FieldType(9, UINT32, scale=100),
        "total_strokes": FieldType(10, UINT32),
        "total_calories": FieldType(11, UINT16),
        "avg_speed": FieldType(14, UINT16, scale=1000),
        "first_lap_index": FieldType(25, UINT16),
        "num_laps": FieldType(26, UINT16),
        "num_lengths": FieldType(33, UINT16),
        "swim_stroke": FieldType(43, ENUM),
        "pool_length": FieldType(44, UINT16, scale=100),
        "pool_length_unit": FieldType(46, ENUM),
        "num_active_lengths": FieldType(47, UINT16),
    },
)
ACTIVITY = MessageType(
    34,
    {
        "timestamp": TIMESTAMP,
        "total_timer_time": FieldType(0, UINT32, scale=1000),
        "num_sessions": FieldType(1, UINT16),
        "local_timestamp": define_time_field(5),
    },
)

FILE_TYPE_ACTIVITY = 4
MANUFACTURER_DEVELOPMENT = 255
SPORT_SWIMMING = 5
SWIM_STROKES: dict[Style, int] = {"free": 0, "back": 1, "breast": 2, "fly": 3, "mixed": 5}
POOL_LENGTH_UNITS: dict[DistanceUnit, int] = {"m": 0, "yd": 1}


class SubSport(IntEnum):
    LAP_SWIMMING = 17
    OPEN_WATER = 18


class Event(IntEnum):
    TIMER = 0
    SESSION = 8
    LAP = 9
    LENGTH = 28


class EventType(IntEnum):
    START = 0
    STOP = 1
    STOP_ALL = 4


class LengthType(IntEnum):
    IDLE = 0
    ACTIVE = 1
