.legend {
  margin-bottom: 2px;
  font-weight: var(--mantine-font-weight-medium);
}

.list {
  max-height: 14.25rem;
  overflow-y: auto;
}

.options {
  display: grid;
  gap: var(--mantine-spacing-xs);
  overflow-wrap: anywhere;
}

.options:not(:first-child) {
  padding-left: 2rem;
}
