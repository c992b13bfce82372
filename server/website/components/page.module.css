@media (width < 36em) {
  .actions {
    width: 100%;
  }

  .actions > :global(.mantine-Button-root) {
    flex: auto;
  }
}
