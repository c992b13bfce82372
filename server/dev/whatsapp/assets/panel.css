.samples {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chat {
  gap: 0;
  padding: 0;
  overflow: hidden;
  h2 {
    display: grid;
    padding: 12px 16px;
    background: #0b7350;
    color: #ffffff;
  }
  small {
    font-weight: 400;
  }
  [role='alert'] {
    padding: 12px 16px 0;
    color: var(--danger);
  }
}

.thread {
  display: flex;
  flex-direction: column;
  gap: 6px;
  height: 420px;
  padding: 16px;
  overflow-y: auto;
  background: var(--input-background);
  &:empty::before {
    content: 'Say hello. Your message appears in the app’s Inbox.';
    margin: auto;
    color: var(--text-muted);
    text-align: center;
  }
}

.bubble {
  align-self: start;
  max-width: 80%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  &.from-customer {
    align-self: end;
    border-radius: 16px 16px 4px;
    background: light-dark(#d3f2df, #153b36);
  }
  a {
    display: block;
    color: var(--primary);
    text-decoration: underline;
  }
}

.composer {
  grid-template-columns: 1fr auto;
  gap: 8px;
  padding: 12px;
}
