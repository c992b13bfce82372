.panel {
  overflow: hidden;
  border: 1px solid var(--kontor-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--kontor-surface);
  color: var(--kontor-text);
  box-shadow: var(--mantine-shadow-sm);
}

.header {
  padding: var(--mantine-spacing-md);
  background: linear-gradient(135deg, var(--primary), var(--primary-light));
  color: var(--mantine-color-white);
}

.avatar {
  background: var(--primary-tint);
  color: var(--primary);
}

.thread {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  gap: var(--mantine-spacing-xs);
  min-height: 190px;
  padding: var(--mantine-spacing-sm);
  background: var(--kontor-screen-background);
}

.companyBubble,
.visitorBubble {
  max-width: 85%;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-lg);
}

.companyBubble {
  align-self: flex-start;
  border: 1px solid var(--kontor-border);
  border-end-start-radius: var(--mantine-radius-xs);
  background: var(--kontor-surface);
}

.visitorBubble {
  align-self: flex-end;
  border-end-end-radius: var(--mantine-radius-xs);
}

.visitorBubble,
.sendButton {
  background: var(--primary);
  color: var(--mantine-color-white);
}

.input {
  flex: 1;
  padding: 10px var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-xl);
  background: var(--kontor-input-background);
  color: var(--kontor-text-muted);
}

.sendButton {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
