body:has(.preview) {
  background: var(--surface);
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.preview > iframe {
  flex: none;
  border: 6px solid var(--border);
  border-radius: 36px;
}

.panel {
  display: grid;
  flex: 1 1 640px;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
  max-width: 780px;
}

.panel section,
.panel .column {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.panel section {
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
}

.panel .inbox {
  grid-row: span 2;
  max-height: 824px;
  overflow-y: auto;
}

.panel .row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.panel h2 {
  margin: 0;
  font: 17px/22px Inter-SemiBold;
}

.panel :is(p, legend) {
  margin: 0;
  padding: 0;
  color: var(--textSecondary);
  font-size: 13px;
}

.panel legend {
  padding: 4px 0 6px;
}

.panel fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: var(--accent);
  font-size: 13px;
}

.panel :is(button, a) {
  padding: 8px 10px;
  border-radius: 10px;
  background: var(--surfaceRaised);
  color: inherit;
  font: 13px/20px Inter-Medium;
  text-decoration: none;
}

.panel button:disabled {
  opacity: 0.5;
}

.panel button[aria-pressed='true'] {
  background: var(--accentSurface);
  color: var(--accent);
}

.panel button.primary {
  padding: 12px;
  background: var(--accent);
  color: var(--onAccent);
  font: 15px/20px Inter-SemiBold;
}

.panel p[role='alert'] {
  color: var(--danger);
}

.panel article {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.panel summary {
  cursor: pointer;
  font-family: Inter-Medium;
}

.panel article iframe {
  width: 100%;
  height: 420px;
  margin-top: 8px;
  border: 0;
  border-radius: 10px;
}
