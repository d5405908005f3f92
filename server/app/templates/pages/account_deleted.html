{% extends "pages/base.html" %}

{% block content %}
<p class="card centered" role="status">{{ text.message }}</p>
{% endblock %}
