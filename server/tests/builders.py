"""Builders of request bodies. They set the required fields, and take overrides in camelCase."""

SERIAL = "LC-004F21"
WORKOUT_ID = "LC-004F21-1789110300"
EARLIER = "2026-09-11T07:30:00.000Z"
UPDATED_AT = "2026-09-11T08:00:00.000Z"
LATER = "2026-09-11T09:00:00.000Z"


def build_lap(**overrides):
    return {"style": "free", "durationS": 30, "strokes": 16, "lengths": 1, **overrides}


def build_set(laps, **overrides):
    return {"kind": "set", "laps": laps, **overrides}


def build_rest(duration_s):
    return {"kind": "rest", "durationS": duration_s}


def build_track_point(**overrides):
    return {"ts": "2026-09-11T07:05:00.000Z", "lat": 45, "lon": 7, **overrides}


def build_workout(**overrides):
    """By default, 4 lengths of a 25 m pool at 30 s each."""
    return {
        "id": WORKOUT_ID,
        "serial": SERIAL,
        "mode": "pool",
        "startAt": "2026-09-11T07:05:00.000Z",
        "durationS": 120,
        "distanceM": 100,
        "poolLength": 25,
        "style": "free",
        "calories": 19,
        "segments": [build_set([build_lap() for _ in range(4)])],
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_workouts(count, **overrides):
    return [build_workout(id=f"workout-{index}", **overrides) for index in range(count)]


def build_step(**overrides):
    return {
        "kind": "swim",
        "target": "distance",
        "value": 100,
        "style": "free",
        "repeats": 1,
        **overrides,
    }


def build_program(**overrides):
    return {
        "id": "program-1",
        "name": "Threshold 100s",
        "steps": [build_step()],
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_course(**overrides):
    return {
        "id": "course-1",
        "name": "North buoys",
        "waypoints": [{"lat": 45, "lon": 7}, {"lat": 45.002, "lon": 7}],
        "distanceM": 222.4,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_meter(**overrides):
    return {
        "serial": SERIAL,
        "model": "full",
        "firmware": "2.4.1",
        "name": "Meter 4F21",
        "battery": 82,
        "flashFreePct": 64,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_config(**overrides):
    return {
        "serial": SERIAL,
        "mode": "pool",
        "poolLength": 25,
        "poolUnit": "m",
        "voiceVolume": 7,
        "announceEvery": "lap",
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_transfer(**overrides):
    return {
        "serial": SERIAL,
        "kind": "program",
        "recordId": "program-1",
        "recordUpdatedAt": UPDATED_AT,
        "sentAt": UPDATED_AT,
        "updatedAt": UPDATED_AT,
        **overrides,
    }


def build_settings(**overrides):
    return {"updatedAt": UPDATED_AT, **overrides}


def build_change_set():
    """One record of each kind."""
    return {
        "workouts": [build_workout()],
        "programs": [build_program()],
        "courses": [build_course()],
        "meters": [build_meter()],
        "configs": [build_config()],
        "transfers": [build_transfer()],
        "settings": build_settings(),
    }
