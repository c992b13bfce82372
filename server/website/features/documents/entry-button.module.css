.button {
  display: flex;
  width: 100%;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  overflow-wrap: anywhere;
}

.button:hover {
  color: var(--kontor-primary);
}
