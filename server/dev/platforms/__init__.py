"""A fake server for Strava and intervals.icu, written from their documented behaviour."""
