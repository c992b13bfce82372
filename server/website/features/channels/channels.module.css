.newChannelCard {
  color: inherit;
  text-align: start;
  cursor: pointer;
}

.newChannelCard:is(:hover, :active) {
  border-color: var(--kontor-primary);
}

.newChannelCard:focus-visible {
  outline: 2px solid var(--kontor-accent);
}

.copyableText {
  display: block;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--kontor-input-background);
  font: 13px/20px var(--mantine-font-family-monospace);
  overflow-wrap: anywhere;
  user-select: all;
}
