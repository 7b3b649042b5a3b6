.link {
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.link:hover {
  background: var(--mantine-color-default-hover);
}

.link:focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

.sectionLink {
  composes: link;
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-top: 1px solid var(--app-divider);
}

.sectionLink:last-child {
  border-radius: 0 0 12px 12px;
}
