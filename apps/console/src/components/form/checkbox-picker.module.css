.legend {
  margin-bottom: 2px;
  font-weight: var(--mantine-font-weight-medium);
}

.list {
  max-height: 13.5rem;
  overflow-y: auto;
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: var(--mantine-spacing-xs);
  overflow-wrap: anywhere;
}

.options:not(:first-child) {
  padding-left: 2rem;
}
