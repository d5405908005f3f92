{% extends "base.html" %}
{% block title %}Export platforms{% endblock %}
{% block subtitle %}Choose how Strava and intervals.icu answer, and see what they received.{% endblock %}

{% block content %}
{% macro render_switches(athlete_name, current_behavior) %}
<div class="row">
  <label class="row">
    Uploads
    <select onchange='postSwitch("behavior", { athlete: {{ athlete_name | tojson }}, behavior: this.value })'>
      {% for behavior in behaviors %}
      <option value="{{ behavior }}" {{ "selected" if behavior == current_behavior }}>
        {{ behavior | replace("_", " ") | capitalize }}
      </option>
      {% endfor %}
    </select>
  </label>
  <button onclick='postSwitch("expire", { athlete: {{ athlete_name | tojson }} })'>
    {{ "Expire link" if athlete_name else "Expire all links" }}
  </button>
</div>
{% endmacro %}

<section class="card">
  <h2>All athletes</h2>
  {{ render_switches(none, store.global_behavior) }}
</section>

{% for athlete in store.athletes | reverse %}
<section class="card">
  <div class="row">
    <h2>{{ athlete.name }}</h2>
    <p>{{ platform_names[athlete.platform] }} · {{ "Connected" if athlete.is_authorized else "Not connected" }}</p>
  </div>
  {{ render_switches(athlete.name, athlete.behavior) }}
  {% for activity in athlete.activities | reverse %}
  <div class="row activity">
    <a href="/control/activities/{{ activity.id }}.fit">{{ activity.external_id }}</a>
    <small>{{ activity.fit_file | length | filesizeformat }} · {{ activity.received_at.strftime("%H:%M:%S UTC") }}</small>
  </div>
  {% else %}
  <p>No activities yet.</p>
  {% endfor %}
</section>
{% else %}
<p class="card">No athletes yet. Connect a platform in the app's Settings.</p>
{% endfor %}

<script>
  async function postSwitch(name, body) {
    await fetch(`/control/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    location.reload();
  }
</script>
{% endblock %}
