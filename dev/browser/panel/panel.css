.panel {
  box-sizing: border-box;
  width: 420px;
  max-height: 100vh;
  gap: 12px;
  padding: 16px 0;
  overflow-y: auto;
  font-size: 13px;
}

.panel h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0 0 4px;
  font-size: 22px;
  letter-spacing: -0.5px;
}

.panel h1 span {
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
  letter-spacing: 0;
}

.panel button {
  border: 0;
  background: none;
  color: inherit;
  font-size: inherit;
  font-weight: 600;
  cursor: pointer;
}

.panel button:disabled {
  color: var(--text-secondary);
  cursor: default;
}

.panel button:enabled:active {
  opacity: 0.7;
}

.panel-section {
  display: grid;
  gap: 8px;
  padding: 14px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.panel-section header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 4px;
}

.panel-section h2 {
  margin: 0;
  font-size: 14px;
  white-space: nowrap;
}

.panel-section p {
  margin: 0;
  color: var(--text-secondary);
  font-size: 12px;
  text-align: right;
}

.panel-section p[role='alert'] {
  color: var(--warning);
  font-weight: 600;
}

.sign-in,
.sample-photos,
.choice-row div {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

.panel .sign-in button {
  height: 44px;
  border-radius: 10px;
}

.panel .sign-in-code {
  background: var(--surface-raised);
  color: var(--accent);
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 6px;
}

.panel .primary {
  background: var(--accent);
  color: var(--on-accent);
  font-size: 14px;
}

.panel .sample-photos button {
  padding: 0 0 8px;
  overflow: hidden;
  border-radius: 10px;
  background: var(--surface-raised);
}

.sample-photos button:hover {
  outline: 2px solid var(--accent);
}

.sample-photos img {
  display: block;
  width: 100%;
  height: 84px;
  margin-bottom: 8px;
  object-fit: cover;
  object-position: top;
}

.choice-row {
  display: grid;
  grid-template-columns: 84px 1fr;
  align-items: center;
  color: var(--text-secondary);
}

.choice-row div {
  gap: 2px;
  padding: 3px;
  border-radius: 10px;
  background: var(--surface-raised);
  font-size: 12px;
}

.panel .choice-row button {
  height: 28px;
  padding: 0;
  border-radius: 7px;
}

.panel .choice-row button:hover {
  color: var(--text);
}

.panel .choice-row button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--on-accent);
}

.services {
  display: grid;
  gap: 8px;
  margin: 0;
}

.services div {
  display: flex;
  align-items: center;
  gap: 8px;
}

.services div::before {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--accent);
  content: '';
}

.services [data-fake='true']::before {
  background: var(--warning);
}

.services dd {
  margin-left: auto;
  color: var(--text-secondary);
}
