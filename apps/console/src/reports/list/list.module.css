.card {
  container-type: inline-size;
  overflow: clip;
}

.views {
  display: flex;
  padding-inline: 4px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--app-divider);
}

.view {
  padding: var(--mantine-spacing-sm);
  border-bottom: 2px solid transparent;
  outline-offset: -4px;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.view:hover {
  color: var(--mantine-color-text);
}

.view[aria-current='true'] {
  border-color: currentColor;
  color: var(--mantine-primary-color-filled);
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.rows[aria-busy='true'] {
  opacity: 0.6;
}

.row {
  position: relative;
  display: grid;
  grid-template: 'checkbox icon main origin status' / auto auto minmax(0, 1fr) 13rem 7.5rem;
  align-items: center;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

.row + .row {
  border-top: 1px solid var(--app-divider);
}

.row:hover {
  background: var(--mantine-color-default-hover);
}

.row[data-withdrawn='true'] {
  color: var(--mantine-color-dimmed);
}

.checkbox {
  grid-area: checkbox;
}

.rows:has(input) .checkbox {
  width: 2rem;
}

/* Above the row's link, and padded so that a click just beside the checkbox does not open the report. */
.checkboxTarget {
  position: relative;
  z-index: 1;
  display: block;
  margin: -0.75rem 0 -0.75rem -1rem;
  padding: 0.75rem 0 0.75rem 1rem;
  cursor: pointer;
}

.icon {
  grid-area: icon;
}

.main {
  grid-area: main;
  padding-left: var(--mantine-spacing-sm);
}

.link {
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
  outline: none;
}

/* Makes the whole row the link's target. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.link:focus-visible::after {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

.number {
  margin-left: 4px;
  color: var(--mantine-color-dimmed);
  font-weight: 400;
  white-space: nowrap;
}

.tasks:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  margin-top: 6px;
}

.summary {
  margin-top: 2px;
  overflow-wrap: anywhere;
}

.origin {
  grid-area: origin;
  min-width: 0;
  padding-left: var(--mantine-spacing-sm);
}

.status {
  grid-area: status;
  justify-self: end;
}

.selectionBar {
  composes: selectionBar from '../../components/table/record-table.module.css';
  z-index: 2;
}

@container (width < 44rem) {
  .row {
    grid-template:
      'icon main main'
      'checkbox origin status' / auto minmax(0, 1fr) auto;
    row-gap: 6px;
  }

  .icon {
    align-self: start;
  }

  .checkboxTarget {
    padding-left: 1.5rem;
  }
}
