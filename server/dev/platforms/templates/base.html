<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#fff, #121212);
        --surface: light-dark(#f5f5f6, #1e1e1e);
        --text: light-dark(#000, #fff);
        --text-secondary: light-dark(#63666d, #a2a5ac);
        --divider: light-dark(#e3e4e7, #2e2f32);
        --accent: light-dark(#0866e5, #4da3ff);
        --warning: light-dark(#8a5300, #ffc46b);
        --warning-surface: light-dark(#fff3dc, #33270f);
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 500 16px/1.4 Inter, system-ui, sans-serif; }
      main, form, .card { display: grid; gap: 12px; }
      main { margin: 0 auto; max-width: 640px; overflow-wrap: anywhere; padding: 40px 18px; }
      header { display: grid; gap: 12px; justify-items: center; margin-bottom: 12px; text-align: center; }
      h1 { font-size: 30px; font-weight: 900; line-height: 1.15; }
      h2 { font-size: 18px; font-weight: 800; }
      p, small { color: var(--text-secondary); }
      a { color: var(--accent); }
      .badge { background: var(--warning-surface); border-radius: 18px; color: var(--warning); font-size: 13px; font-weight: 700; padding: 6px 14px; }
      .card { background: var(--surface); border-radius: 16px; padding: 18px; }
      .row { align-items: center; display: flex; flex-wrap: wrap; gap: 12px; justify-content: space-between; }
      .activity { border-top: 1px solid var(--divider); padding-top: 12px; }
      label { font-weight: 700; }
      input, select, button { background: var(--background); border: 1px solid var(--divider); border-radius: 12px; color: inherit; font: inherit; min-height: 44px; padding: 0 14px; }
      input[type='checkbox'] { accent-color: var(--text); min-height: 24px; width: 24px; }
      button { border-radius: 26px; cursor: pointer; font-weight: 700; padding: 0 20px; }
      button:active { opacity: 0.7; }
      form button { min-height: 52px; }
      button.primary { background: var(--text); border: 0; color: var(--background); }
    </style>
  </head>
  <body>
    <main>
      <header>
        <span class="badge">Development fake</span>
        <h1>{{ self.title() }}</h1>
        <p>{% block subtitle %}{% endblock %}</p>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
