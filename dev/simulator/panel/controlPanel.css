/* The margin reserves the panel's space, so that the page centres the phone and panel together. */
html body:has(> .control-panel) {
  --panel-width: 444px;
  --panel-gap: 32px;

  margin-right: calc(var(--panel-width) + var(--panel-gap));
}

.control-panel {
  --surface: #f5f5f6;
  --divider: #e3e4e7;
  --text-secondary: #63666d;

  background: #fff;
  border-radius: 24px;
  box-shadow: 0 12px 40px rgba(0, 0, 0, 0.1);
  box-sizing: border-box;
  color: #000;
  color-scheme: light;
  display: grid;
  font:
    500 12px/16px Inter,
    sans-serif;
  gap: 8px;
  left: calc(100% + var(--panel-gap));
  max-height: 100%;
  overflow-y: auto;
  padding: 14px;
  position: absolute;
  scrollbar-width: thin;
  top: 0;
  width: var(--panel-width);
}

.control-panel header {
  align-items: center;
  display: flex;
  justify-content: space-between;
  padding: 2px 0 4px 4px;
}

.control-panel h1 {
  font-size: 20px;
  font-weight: 900;
  letter-spacing: -0.5px;
  margin: 0;
}

.control-panel hgroup p {
  color: var(--text-secondary);
  margin: 6px 0 0;
}

.control-panel h2 {
  font-size: 14px;
  font-weight: 800;
  margin: 0 0 2px;
}

.control-panel section {
  background: var(--surface);
  border-radius: 14px;
  display: grid;
  gap: 6px;
  padding: 12px;
}

/* A command is blue. A state, which has aria-pressed, is black and white. */
.control-panel button {
  background: #dce9fd;
  border: 1px solid transparent;
  border-radius: 999px;
  color: #0753b9;
  cursor: pointer;
  font: inherit;
  font-weight: 700;
  padding: 5px 8px;
}

.control-panel button[aria-pressed='false'] {
  background: #fff;
  border-color: var(--divider);
  color: #000;
}

.control-panel button[aria-pressed='true'] {
  background: #000;
  color: #fff;
}

.control-panel button:hover:enabled {
  border-color: currentcolor;
}

.control-panel button:active {
  opacity: 0.6;
}

.control-panel button:disabled {
  cursor: default;
  opacity: 0.35;
}

.control-panel input[type='range'] {
  accent-color: #000;
  flex: 1;
  height: 28px;
  margin: 0;
}

.control-panel pre {
  color: var(--text-secondary);
  font-size: 11px;
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.meter-tabs {
  display: flex;
  gap: 8px;
}

.control-panel .meter-tabs button {
  border-radius: 14px;
  flex: 1;
  font-weight: 500;
  padding: 10px 12px;
  text-align: left;
}

.meter-tabs strong {
  font-size: 14px;
  font-weight: 800;
}

.meter-tabs small {
  display: block;
  font-size: inherit;
  margin-top: 2px;
  opacity: 0.7;
}

.control-row {
  display: grid;
  grid-template-columns: 74px 1fr;
}

.control-label {
  color: var(--text-secondary);
  line-height: 28px;
}

.controls {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.range-value {
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  text-align: right;
  width: 70px;
}

.pending-faults {
  color: #8a5300;
  flex: 1;
  font-weight: 700;
}

.cues {
  background: #fff;
  border-radius: 10px;
  box-sizing: border-box;
  display: grid;
  gap: 4px;
  margin: 0;
  max-height: 160px;
  overflow-y: auto;
  padding: 6px 8px 6px 30px;
  width: 100%;
}
