.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: var(--mantine-spacing-lg) calc(-1 * var(--mantine-spacing-lg)) 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-top: 1px solid var(--app-divider);
  background: var(--mantine-color-body);
}
