<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.title }} · Lanecall</title>
    <style>
      {% include "pages/styles.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 48 48" fill="none" stroke-width="5" stroke-linecap="round" aria-hidden="true">
        <path d="M4 39q5-5 10 0t10 0 10 0 10 0" stroke="var(--accent)" />
        <path d="M9 17v4M19 10v18M29 5v23M39 14v10" stroke="currentColor" />
      </svg>
      Lanecall
    </header>
    <main>
      <h1>{{ text.title }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>
        <a href="/privacy?lang={{ language }}">{{ translations.privacy.title }}</a>
        <a href="/delete-account?lang={{ language }}">{{ translations.delete_account.title }}</a>
      </p>
      <p>
        {% for code, name in [("en", "English"), ("ja", "日本語"), ("es", "Español")] %}
        <a class="chip" href="?lang={{ code }}" lang="{{ code }}" aria-current="{{ (code == language) | lower }}">{{ name }}</a>
        {% endfor %}
      </p>
    </footer>
  </body>
</html>
