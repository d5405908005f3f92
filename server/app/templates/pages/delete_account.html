{% extends "pages/base.html" %}

{% block content %}
<p class="secondary centered">{{ text.introduction }}</p>
<section class="card">
  <ul>
    {% for item in text.deleted_items %}
    <li>{{ item }}</li>
    {% endfor %}
  </ul>
  <p class="secondary">{{ text.kept_data }}</p>
</section>
<form method="post">
  <label>
    {{ text.email }}
    {# Not type="email", which rejects the full-width input that the server accepts. #}
    <input name="email" value="{{ email }}" inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" required />
  </label>
  <label>
    {{ text.password }}
    <input name="password" type="password" autocomplete="current-password" required />
  </label>
  {% if error_key %}
  <p class="error" role="alert">{{ text[error_key] }}</p>
  {% endif %}
  <button>{{ text.submit }}</button>
</form>
<p class="secondary centered">{{ text.forgot_password }}</p>
{% endblock %}
