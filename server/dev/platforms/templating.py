from pathlib import Path

from fastapi.templating import Jinja2Templates

templates = Jinja2Templates(Path(__file__).with_name("templates"))
templates.env.globals["platform_names"] = {"strava": "Strava", "intervals_icu": "intervals.icu"}
