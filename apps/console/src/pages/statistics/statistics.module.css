.page {
  --series-main: var(--mantine-color-blue-filled);
  --series-light: var(--mantine-color-blue-light);
  --series-alert: var(--mantine-color-red-filled);
  font-variant-numeric: tabular-nums;
}

.page[aria-busy='true'] {
  opacity: 0.6;
}

.clipped {
  overflow: clip;
}

/* The background shows through the gaps as dividers, however the tiles wrap. */
.tiles {
  background: var(--app-divider);
}

.tile {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  background: var(--mantine-color-body);
}

.checks {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-top: 1px solid var(--app-divider);
}

.track {
  height: 8px;
  border-radius: 4px;
  background: var(--app-background);
}

.bar {
  height: 100%;
  border-radius: inherit;
  background: var(--series-main);
}

.table {
  white-space: nowrap;
}

.table td,
.table thead th:not(:first-child) {
  text-align: right;
}

.table td:last-child {
  font-weight: 700;
}

.table th[scope='row'] {
  font-weight: 400;
}

.table th[scope='rowgroup'] {
  background: var(--app-background);
}

.table tr > :first-child {
  padding-left: var(--mantine-spacing-lg);
}

.table tr > :last-child {
  padding-right: var(--mantine-spacing-lg);
}

.tableScroller {
  overflow-x: auto;
  outline-offset: -2px;
}
