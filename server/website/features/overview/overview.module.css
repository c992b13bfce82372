.metricCard {
  color: inherit;
}

.metricCard:hover {
  border-color: var(--kontor-primary);
}

.metricCard:focus-visible {
  outline: 2px solid var(--kontor-accent);
}

.steps {
  margin: 0 0 calc(-1 * var(--mantine-spacing-sm));
  padding: 0;
  list-style: none;
}

.step {
  padding-block: var(--mantine-spacing-md);
}

.step + .step {
  border-top: 1px solid var(--kontor-border);
}
