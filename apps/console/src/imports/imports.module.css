.dropZone {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--app-divider);
  border-radius: 12px;
}

.dropZone[data-empty] {
  padding-block: var(--mantine-spacing-xl);
  border: 1px dashed var(--app-input-border);
}

.dropZone[data-dragging] {
  border-color: var(--mantine-primary-color-filled);
  background: var(--mantine-primary-color-light);
}

.text {
  overflow-wrap: anywhere;
}

.cell {
  white-space: pre-line;
}
