:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f5f5f6;
  --text-primary: #000000;
  --text-secondary: #63666d;
  --accent: #0866e5;
  --error: #c8281e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1e1e1e;
    --text-primary: #ffffff;
    --text-secondary: #a2a5ac;
    --accent: #4da3ff;
    --error: #ff7a70;
  }
}

* { box-sizing: border-box; margin: 0; }

body { max-width: 560px; margin: 0 auto; padding: 32px 18px; background: var(--background); color: var(--text-primary); font: 500 0.9375rem/1.5 Inter, system-ui, sans-serif; }

header { display: flex; align-items: center; justify-content: center; gap: 8px; font-size: 1.25rem; font-weight: 900; }

header svg { width: 30px; }

main, form { display: grid; gap: 12px; }

h1 { margin-top: 28px; font-size: 1.875rem; font-weight: 900; line-height: 1.2; letter-spacing: -0.02em; text-align: center; }

h2 { margin-bottom: 4px; font-size: 1.125rem; font-weight: 800; }

ul { margin-bottom: 8px; padding-left: 20px; font-weight: 700; }

label { display: grid; gap: 6px; font-weight: 700; }

input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; font-size: 1rem; }

input { border: 1px solid var(--text-secondary); border-radius: 16px; background: none; color: inherit; font-weight: 500; }

button { margin-top: 8px; border: 0; border-radius: 26px; background: var(--error); color: var(--background); font-weight: 800; cursor: pointer; }

button:active { opacity: 0.7; }

footer { margin-top: 28px; }

footer p { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px; margin-top: 8px; }

a { padding: 11px 16px; color: inherit; font-weight: 700; }

.card { padding: 16px 18px; border-radius: 16px; background: var(--surface); }

.chip { border-radius: 22px; background: var(--surface); text-decoration: none; }

.chip[aria-current='true'] { background: var(--text-primary); color: var(--background); }

.secondary { color: var(--text-secondary); }

.centered { text-align: center; }

.error { color: var(--error); font-weight: 700; }
