/* A reversed column starts at its end, follows new messages there, and keeps its position when history loads. */
.scroll-area {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.message-list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
}

.day-separator {
  padding: 4px 0;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 500;
  line-height: 16px;
  text-align: center;
}

.bubble {
  max-width: 80%;
  padding: 8px 12px;
  border: 1px solid transparent;
  border-radius: 16px;
}

.bubble.from-company {
  align-self: flex-start;
  border-color: var(--border);
  border-bottom-left-radius: 4px;
  background: var(--surface);
}

.bubble.from-visitor {
  align-self: flex-end;
  border-bottom-right-radius: 4px;
  background: var(--primary);
  color: var(--on-primary);
}

.bubble.failed {
  background: var(--danger-tint);
  color: var(--text);
}

.bubble-body {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.bubble-body a {
  color: inherit;
}

.bubble-footer {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-content: flex-end;
  margin: 1px 0 -2px;
  color: var(--text-muted);
  font-size: 11px;
  font-weight: 500;
  line-height: 16px;
}

.from-visitor .bubble-footer {
  color: var(--primary-tint);
}

.failed .bubble-footer {
  color: var(--danger);
}

.bubble-footer .icon {
  width: 13px;
  height: 13px;
}

.bubble-actions {
  align-self: flex-end;
  margin: -8px 0;
}
