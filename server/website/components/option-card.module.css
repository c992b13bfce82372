.card {
  padding: 10px var(--mantine-spacing-sm);
}

.card:hover {
  background: var(--kontor-input-background);
}

.card[data-checked] {
  border-color: var(--kontor-primary);
  background: var(--kontor-primary-tint);
}

.indicator:not([data-checked]) {
  border-color: var(--kontor-text-muted);
}
