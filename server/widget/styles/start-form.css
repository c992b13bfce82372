.start-form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding: 28px 20px max(20px, env(safe-area-inset-bottom));
  overflow-y: auto;
  overscroll-behavior: contain;
}

.start-form h3 {
  color: var(--primary);
  font-size: 20px;
  line-height: 26px;
}

.introduction {
  margin-top: 6px;
  color: var(--text-muted);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 14px;
  font-weight: 600;
}

.field input {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
