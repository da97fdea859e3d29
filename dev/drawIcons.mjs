// Makes the app's icons from mobile/assets/mark.svg: `npx tsx dev/drawIcons.mjs`.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palettes } from '../mobile/src/theme/colors';

const assets = new URL('../mobile/assets/', import.meta.url);
const mark = await readFile(new URL('mark.svg', assets), 'utf8');

/** `scale` is the mark's share of the icon, and `radius` the ground's corner, in percent. */
const icons = {
  icon: { size: 1024, scale: 0.72, radius: 0 },
  // Android may crop all but the middle 61%.
  'adaptive-icon': { size: 1024, scale: 0.48 },
  splash: { size: 512, scale: 0.72, radius: 28 },
  favicon: { size: 96, scale: 0.84, radius: 24 },
  'notification-icon': { size: 96, scale: 0.96 },
};

for (const [name, { size, scale, radius }] of Object.entries(icons)) {
  const margin = 50 * (1 - scale);
  const ground = radius === undefined ? 'none' : palettes.light.accent;
  const picture = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${radius ?? 0}" fill="${ground}"/>
      <g transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
    </svg>`;
  await sharp(new TextEncoder().encode(picture)).toFile(
    fileURLToPath(new URL(`${name}.png`, assets)),
  );
}
