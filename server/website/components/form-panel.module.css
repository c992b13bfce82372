.content,
.body,
.form {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.body,
.form {
  flex: 1;
  padding: 0;
}

.header {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-sm) var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-bottom: 1px solid var(--kontor-border);
}

.fields {
  flex: 1;
  padding: var(--mantine-spacing-lg);
  overflow-y: auto;
}

.footer {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-top: 1px solid var(--kontor-border);
}
