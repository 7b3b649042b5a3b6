.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 300;
  padding: 0.5rem 1rem;
  border-radius: 8px;
  background: var(--mantine-color-body);
  color: var(--mantine-color-text);
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

/* The sidebar is navy in both colour schemes. */
.sidebar {
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
  background: var(--app-navy);
  color: var(--mantine-color-dark-0);
}

.caption {
  color: var(--mantine-color-dark-2);
  font-size: var(--mantine-font-size-xs);
}

.item {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  width: 100%;
  padding: 0.5rem var(--mantine-spacing-sm);
  border-radius: 8px;
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;
}

.item:hover {
  background: var(--mantine-color-blue-9);
}

.item:focus-visible {
  outline: 2px solid var(--mantine-color-blue-3);
}

.item[aria-current='page'] {
  background: var(--mantine-color-blue-7);
  font-weight: 600;
}

.item[aria-haspopup] {
  border: 1px solid var(--mantine-color-blue-8);
}
