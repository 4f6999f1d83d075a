.preview-page {
  --preview-background: #f1f3f8;
  --preview-surface: #ffffff;
  --preview-control: #f4f4f5;
  --preview-selected: #ffffff;
  --preview-border: #e4e4e7;
  --preview-text: #18181b;
  --preview-muted: #65656d;
  --preview-accent: #2563eb;
  --preview-danger: #b91c1c;
  --preview-font-semibold: Inter_600SemiBold, system-ui, sans-serif;

  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 60px;
  background: radial-gradient(60% 70% at 35% 40%, #2563eb1f, transparent) var(--preview-background);
  color: var(--preview-text);
  font-family: Inter_400Regular, system-ui, sans-serif;
  font-size: 13px;
  line-height: 1.4;
}

@media (prefers-color-scheme: dark) {
  .preview-page {
    --preview-background: #101014;
    --preview-surface: #18181b;
    --preview-control: #27272a;
    --preview-selected: #52525b;
    --preview-border: #2e2e33;
    --preview-text: #fafafa;
    --preview-muted: #a1a1aa;
    --preview-accent: #60a5fa;
    --preview-danger: #f87171;
  }
}

.preview-panel {
  display: grid;
  gap: 10px;
  width: 456px;
  max-height: 100%;
  padding: 12px 4px;
  overflow-y: auto;
}

.preview-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.preview-header img {
  width: 44px;
  height: 44px;
  border-radius: 10px;
}

.preview-header h1 {
  font: 20px var(--preview-font-semibold);
  letter-spacing: -0.02em;
}

.preview-detail {
  color: var(--preview-muted);
}

.preview-section {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border: 1px solid var(--preview-border);
  border-radius: 16px;
  background: var(--preview-surface);
}

.preview-section h2 {
  font: 14px var(--preview-font-semibold);
}

.preview-row {
  display: grid;
  grid-template-columns: 108px 1fr;
  align-items: center;
  min-height: 24px;
}

.preview-note {
  min-height: 2lh;
  margin-left: 108px;
  font-size: 12px;
}

.preview-segments {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--preview-control);
}

.preview-segments label {
  position: relative;
  flex: 1;
  padding: 4px 0;
  border-radius: 999px;
  color: var(--preview-muted);
  text-align: center;
}

.preview-segments label:has(:checked) {
  background: var(--preview-selected);
  box-shadow: 0 1px 3px #00000029;
  color: var(--preview-text);
}

.preview-segments label:has(:focus-visible) {
  outline: 2px solid var(--preview-accent);
}

.preview-segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.preview-indicator {
  color: var(--preview-muted);
}

.preview-indicator[data-active="true"] {
  color: var(--preview-accent);
  font-family: var(--preview-font-semibold);
}

.preview-card {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--preview-accent);
}

.preview-card img {
  height: 120px;
  border: 1px solid var(--preview-border);
  border-radius: 8px;
}

.preview-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.preview-buttons button {
  padding: 7px 14px;
  border: 1px solid var(--preview-border);
  border-radius: 999px;
  background: var(--preview-surface);
  cursor: pointer;
}

.preview-buttons button:hover {
  border-color: var(--preview-accent);
  color: var(--preview-accent);
}

.preview-buttons [role="alert"] {
  width: 100%;
  color: var(--preview-danger);
}

.preview-buttons output {
  width: 100%;
  font-weight: 600;
}

.preview-panel[inert] {
  opacity: 0.5;
}
