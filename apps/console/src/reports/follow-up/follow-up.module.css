.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.dividedItem + .dividedItem {
  margin-top: var(--mantine-spacing-md);
  padding-top: var(--mantine-spacing-md);
  border-top: 1px solid var(--app-divider);
}

.quote {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: 8px;
  background: var(--app-background);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs);
}

.buttons:empty {
  display: none;
}

.entry {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
  padding-bottom: var(--mantine-spacing-md);
}

/* The line from an entry's icon to the next one's. */
.entry:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 2rem auto 0.25rem 0.85rem;
  border-left: 1px solid var(--app-divider);
}
