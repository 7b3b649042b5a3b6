.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(7rem, 30%), 1fr));
  gap: var(--mantine-spacing-xs);
}

.thumbnail {
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border: 1px solid var(--app-divider);
  border-radius: 8px;
  background: var(--app-background);
  cursor: zoom-in;
}

.thumbnail:hover {
  border-color: var(--mantine-primary-color-filled);
}

.thumbnail img,
.viewport img {
  display: block;
  width: 100%;
  height: 100%;
}

.thumbnail img {
  object-fit: cover;
}

.viewport {
  height: calc(90dvh - 10rem);
  overflow: auto;
  border-radius: 8px;
  background: var(--app-background);
}

.viewport img {
  object-fit: contain;
}

.viewport[data-zoomed='true'] img {
  width: 250%;
  height: auto;
}
