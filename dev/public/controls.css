.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
}

h2 {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin: 0;
  font:
    16px/24px "Geist-Medium",
    sans-serif;
}
output {
  color: var(--primary);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}
small {
  color: var(--on-surface-variant);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.row button {
  flex: auto;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 34px;
}

button,
select {
  min-height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-variant);
  color: inherit;
  font:
    13px "Geist-Medium",
    sans-serif;
  cursor: pointer;
}
select {
  width: 0;
  flex: 1;
}
button:enabled:hover {
  filter: brightness(1.08);
}
button:enabled:active {
  filter: brightness(0.9);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button[aria-pressed="true"] {
  background: var(--primary-container);
  color: var(--on-primary-container);
}
button.primary {
  padding: 0 20px;
  border-radius: 18px;
  background: var(--primary);
  color: var(--on-primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input[type="range"] {
  flex: 1;
  min-width: 0;
  accent-color: var(--primary);
}

input[role="switch"] {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--outline) 6px, transparent 7px) left / 22px no-repeat
    var(--surface-variant);
  cursor: pointer;
  transition: background-position 0.15s;
  appearance: none;
}

input[role="switch"]:checked {
  background: radial-gradient(circle, var(--on-primary) 7px, transparent 8px) right / 22px no-repeat
    var(--primary);
}
