{% extends "pages/base.html" %}

{% block content %}
<p class="secondary centered">{{ text.introduction }}</p>
{% for section in text.sections %}
<section class="card">
  <h2>{{ section.heading }}</h2>
  <p>{{ section.text }}</p>
</section>
{% endfor %}
{% endblock %}
