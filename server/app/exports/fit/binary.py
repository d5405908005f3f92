"""The FIT container: header, definition messages, data messages and checksums."""

import math
import struct
from collections.abc import Iterable
from dataclasses import dataclass

from app.exports.fit.profile import FieldType, MessageType

HEADER_SIZE = 14
PROTOCOL_VERSION = 0x10
PROFILE_VERSION = 21171
DEFINITION_FLAG = 0x40
LITTLE_ENDIAN = 0
CRC_POLYNOMIAL = 0xA001

FieldValues = dict[str, float | None]


@dataclass(frozen=True)
class Message:
    type: MessageType
    values: FieldValues


def encode_file(messages: Iterable[Message]) -> bytes:
    body = bytearray()
    # A file can hold 16 definitions at a time, one for each message type and list of fields.
    local_numbers: dict[tuple[int, tuple[str, ...]], int] = {}
    for message in messages:
        layout = (message.type.number, tuple(message.values))
        if layout not in local_numbers:
            local_numbers[layout] = len(local_numbers)
            body += encode_definition(message, local_numbers[layout])
        body.append(local_numbers[layout])
        for name, value in message.values.items():
            body += encode_value(message.type.fields[name], value)

    header = struct.pack(
        "<BBHI4s", HEADER_SIZE, PROTOCOL_VERSION, PROFILE_VERSION, len(body), b".FIT"
    )
    return append_crc(append_crc(header) + body)


def encode_definition(message: Message, local_number: int) -> bytes:
    fields = [message.type.fields[name] for name in message.values]
    definition = struct.pack(
        "<BxBHB", DEFINITION_FLAG | local_number, LITTLE_ENDIAN, message.type.number, len(fields)
    )
    for field in fields:
        size = struct.calcsize(field.base_type.struct_format)
        definition += bytes([field.number, size, field.base_type.number])
    return definition


def encode_value(field: FieldType, value: float | None) -> bytes:
    """Encode None, or a value that the field cannot hold, as "invalid", which readers skip."""
    base_type = field.base_type
    if value is not None:
        # Round half up like the app. `round` would round half to even.
        stored_value = math.floor((value + field.offset) * field.scale + 0.5)
        if stored_value in base_type.valid_values:
            return struct.pack(base_type.struct_format, stored_value)
    return struct.pack(base_type.struct_format, base_type.invalid_value)


def calculate_byte_crc(byte: int) -> int:
    crc = byte
    for _ in range(8):
        crc = (crc >> 1) ^ CRC_POLYNOMIAL if crc & 1 else crc >> 1
    return crc


CRC_TABLE = tuple(calculate_byte_crc(byte) for byte in range(256))


def append_crc(data: bytes) -> bytes:
    crc = 0
    for byte in data:
        crc = (crc >> 8) ^ CRC_TABLE[(crc ^ byte) & 0xFF]
    return data + struct.pack("<H", crc)
