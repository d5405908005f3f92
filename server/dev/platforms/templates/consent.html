{% extends "base.html" %}
{% block title %}Connect Lanecall to {{ platform_names[platform] }}{% endblock %}
{% block subtitle %}This page runs on your computer. Nothing reaches the real platform.{% endblock %}

{% block content %}
<form method="post" action="/consent">
  <input type="hidden" name="platform" value="{{ platform }}" />
  <input type="hidden" name="redirect_uri" value="{{ query.redirect_uri }}" />
  <input type="hidden" name="state" value="{{ query.state }}" />
  <div class="card">
    <label for="athlete-name">Athlete</label>
    <input id="athlete-name" name="athlete_name" value="{{ athlete_name }}" required />
    <small>A new name creates an athlete. An earlier name reconnects that athlete.</small>
  </div>
  <label class="card row">
    Upload activities
    <input type="checkbox" name="scope" value="{{ query.scope }}" checked />
  </label>
  <button class="primary" name="decision" value="authorize">Authorize</button>
  <button name="decision" value="cancel" formnovalidate>Cancel</button>
</form>
{% endblock %}
