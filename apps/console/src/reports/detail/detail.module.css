.page {
  container-type: inline-size;
  max-width: 75rem;
  margin-inline: auto;
}

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

@container (width >= 52rem) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr) 20rem;
  }

  .aside {
    grid-area: 1 / 2 / span 2;
  }
}

@media (pointer: coarse) {
  .page :global(.mantine-Button-root) {
    min-height: 2.75rem;
  }
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(8.5rem, 30%), 1fr));
  gap: var(--mantine-spacing-md);
  margin: 0;
}

.fields [data-wide='true'] {
  grid-column: 1 / -1;
}

.points {
  margin: 0;
  padding: 0;
  list-style: none;
}

.points > li {
  padding-block: var(--mantine-spacing-sm);
  border-top: 1px solid var(--app-divider);
}

.points > li:last-child {
  padding-bottom: 0;
}
