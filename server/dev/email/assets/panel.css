textarea {
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input-background);
  color: inherit;
  font: inherit;
  font-weight: 400;
  resize: vertical;
}

#error {
  color: var(--danger);
}

#mailbox:empty::before {
  content: 'What you send, and the team’s answers, appear here.';
  color: var(--text-muted);
}

.email {
  display: grid;
  justify-items: start;
  gap: 6px;
  padding: 16px 0;
  border-top: 1px solid var(--border);
}

.email p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
