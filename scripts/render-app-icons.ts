// Renders the PNG files in apps/mobile/assets from icon.svg. Run it with `npx tsx scripts/render-app-icons.ts`.
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/assets');
const SIZE_PX = 1024;
const BRAND_BLUE = '#0B4F9E';
const TRANSPARENT = '#00000000';
/** Keeps the drawing inside the circle that every Android launcher shows, which is 61% of the width. */
const ADAPTIVE_MARGIN_PX = 172;

const sourcePath = path.join(ASSET_DIRECTORY, 'icon.svg');

// The App Store refuses an icon that has an alpha channel.
await sharp(sourcePath).flatten({ background: BRAND_BLUE }).toFile(path.join(ASSET_DIRECTORY, 'icon.png'));

await sharp(sourcePath).toFile(path.join(ASSET_DIRECTORY, 'splash-icon.png'));

await sharp(sourcePath)
  .resize(SIZE_PX - 2 * ADAPTIVE_MARGIN_PX)
  .extend({
    top: ADAPTIVE_MARGIN_PX,
    right: ADAPTIVE_MARGIN_PX,
    bottom: ADAPTIVE_MARGIN_PX,
    left: ADAPTIVE_MARGIN_PX,
    background: TRANSPARENT,
  })
  .toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));
