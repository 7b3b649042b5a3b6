body {
  background: var(--app-background);
}

/* Mantine's resting border is below the 3:1 contrast that a control's edge needs. */
.input-border:not(:focus, :checked, [data-error], [data-indeterminate]) {
  border-color: var(--app-input-border);
}

.input-border:focus-visible {
  outline: 2px solid var(--input-bd, var(--mantine-primary-color-filled));
}

/* Keeps a focused control clear of the sticky bars at the bottom of a table or a dialog. */
html,
.mantine-Modal-content {
  scroll-padding-bottom: 6rem;
}

.mantine-Pagination-control[data-active] {
  color: var(--mantine-primary-color-contrast);
}

/* Dialogs render in a portal, outside the element that hides their page. */
body:has(.signed-in-console[hidden]) .mantine-Modal-root {
  display: none;
}
