.dropzone[role='button'] {
  border: 1.5px dashed var(--kontor-text-muted);
  background-color: var(--kontor-surface);
  color: inherit;
}

.dropzone[role='button']:is(:hover, [data-accept]) {
  border-color: var(--kontor-primary);
  background-color: var(--kontor-primary-tint);
}

.dropzone[role='button'][data-reject] {
  border-color: var(--kontor-danger);
  background-color: var(--kontor-danger-tint);
}
