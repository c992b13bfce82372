.card {
  padding-inline: clamp(12px, 2vw, 20px);
}

.table th {
  color: var(--kontor-text-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.table :is(th, td):first-child {
  padding-inline-start: 0;
  overflow-wrap: anywhere;
}

.table :global(.mantine-Badge-root) {
  min-width: max-content;
}
