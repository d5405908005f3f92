"""A stand-in for Strava and intervals.icu, written from their documented behaviour."""
