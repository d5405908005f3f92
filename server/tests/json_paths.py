"""A path is a tuple of the keys and indexes that lead to a value in a JSON document."""

import copy
import operator
from functools import reduce

MISSING = object()


def list_paths(value, prefix=()):
    if not isinstance(value, dict | list):
        return []
    paths = []
    for key, child in value.items() if isinstance(value, dict) else enumerate(value):
        paths += [(*prefix, key), *list_paths(child, (*prefix, key))]
    return paths


def replace_value(document, path, value):
    """Return a copy of `document` with `value` at `path`, or without `path` for `MISSING`."""
    result = copy.deepcopy(document)
    parent = reduce(operator.getitem, path[:-1], result)
    if value is MISSING:
        del parent[path[-1]]
    else:
        parent[path[-1]] = value
    return result
