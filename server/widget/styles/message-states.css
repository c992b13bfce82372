.bubble.deleted {
  border: 1px dashed var(--field-border);
  background: none;
  color: var(--text-muted);
}

.bubble.highlighted {
  box-shadow: 0 0 0 3px var(--accent);
}

.quote {
  display: grid;
  width: 100%;
  min-height: 44px;
  margin: 4px 0 6px;
  padding: 4px 8px;
  border-left: 3px solid var(--primary);
  border-radius: 6px;
  background: var(--input-background);
  color: var(--text-muted);
  font-size: 14px;
  text-align: start;
}

.quote strong {
  color: var(--primary);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}

.quote span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.typing-indicator {
  display: flex;
  gap: 8px;
  align-items: center;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 500;
}

.typing-dots {
  display: flex;
  gap: 4px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
}

.typing-dots span {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: var(--text-muted);
  animation: typing-pulse 600ms infinite alternate;
}

.typing-dots span:nth-child(2) {
  animation-delay: 200ms;
}

.typing-dots span:nth-child(3) {
  animation-delay: 400ms;
}

@keyframes typing-pulse {
  to {
    opacity: 0.3;
  }
}
