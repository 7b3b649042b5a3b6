body {
  background: var(--app-background);
}

/* Mantine's resting border is below the 3:1 contrast that a control's edge needs. */
.input-edge:not(:focus, :checked, [data-error], [data-indeterminate]) {
  border-color: var(--app-input-border);
}

.mantine-Pagination-control[data-active] {
  color: var(--mantine-primary-color-contrast);
}
