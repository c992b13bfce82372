.composer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: flex-end;
  padding: 10px 12px max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer .error {
  width: 100%;
}

.composer textarea {
  flex: 1;
  min-width: 0;
  max-height: 132px;
  padding: 11px 16px;
  border-radius: 22px;
  background: var(--input-background);
  line-height: 22px;
  resize: none;
  field-sizing: content;
}

.composer textarea::placeholder {
  color: var(--text-muted);
}

.send-button {
  background: var(--primary);
  color: var(--on-primary);
}
