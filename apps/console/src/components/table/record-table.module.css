.card {
  overflow: clip;
}

.toolbar {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-bottom: 1px solid var(--app-divider);
}

.head {
  color: var(--mantine-color-dimmed);
  white-space: nowrap;
}

.checkbox {
  width: 1px;
  padding-right: 0;
}

.card [data-kind='name'] {
  min-width: 8rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.card [data-kind='number'] {
  text-align: right;
}

.card [data-kind='date'] {
  white-space: nowrap;
}

.selectionBar {
  position: sticky;
  bottom: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-top: 1px solid var(--app-divider);
  background: var(--mantine-primary-color-light);
}
