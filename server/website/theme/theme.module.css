:global(body) {
  background: var(--kontor-screen-background);
  overflow-wrap: break-word;
}

.alertMessage {
  color: var(--kontor-text);
}

.badge {
  height: 22px;
  padding-inline: 8px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.choiceInput:not(:checked, [data-error]) {
  border-color: var(--kontor-text-muted);
}

.dialogTitle {
  min-width: 0;
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: var(--mantine-h2-line-height);
}

.input:not(:focus, :focus-within, [data-error]) {
  border-color: var(--kontor-control-border);
}

.input:focus-within:not([data-error]) {
  border-color: var(--kontor-accent);
}

/* Safari on iOS zooms in on a focused field with smaller text. */
@media (pointer: coarse) {
  .input,
  .input input {
    font-size: 16px;
  }
}

.inputLabel {
  margin-bottom: 6px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputMessage {
  margin-top: 6px;
  font-size: 13px;
  line-height: 18px;
}

.menuItem {
  min-height: 44px;
  border-radius: var(--mantine-radius-sm);
}

/* Mantine centres the loader in its transition, which does not run with reduced motion. */
.buttonLoader {
  transform: translate(-50%, -50%);
}
