/** Draws every picture in mobile/assets from one mark. Run `npx tsx dev/art/drawIcons.mts`. */
import path from 'node:path';
import sharp from 'sharp';

const ASSETS = path.resolve(import.meta.dirname, '../../mobile/assets');

// Everything is drawn on a square of 100 units.
const DEFINITIONS = `
  <defs>
    <linearGradient id="brand" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="#C2410C"/>
      <stop offset="1" stop-color="#E11D48"/>
    </linearGradient>
    <mask id="doorknob">
      <rect width="100" height="100" fill="white"/>
      <circle cx="57" cy="43" r="2" fill="black"/>
    </mask>
  </defs>`;

const SQUARE = '<rect width="100" height="100" fill="url(#brand)"/>';
const ROUNDED_SQUARE = '<rect width="100" height="100" rx="24" fill="url(#brand)"/>';

/** Three front steps up to an arched door, scaled about the centre. */
function stoop(scale: number): string {
  return `
    <g fill="white" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path mask="url(#doorknob)"
        d="M37 31a13 13 0 0 1 26 0v23.5a1.5 1.5 0 0 1-1.5 1.5h-23a1.5 1.5 0 0 1-1.5-1.5z"/>
      <rect x="32.5" y="58.5" width="35" height="5.5" rx="1.5"/>
      <rect x="27" y="66.5" width="46" height="5.5" rx="1.5"/>
      <rect x="21.5" y="74.5" width="57" height="5.5" rx="1.5"/>
    </g>`;
}

// A launcher may crop an adaptive icon to the circle that spans its middle 61%.
const ADAPTIVE_SCALE = 0.66;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: SQUARE + stoop(1), opaque: true },
  { name: 'adaptive-background', size: 1024, drawing: SQUARE, opaque: true },
  { name: 'adaptive-foreground', size: 1024, drawing: stoop(ADAPTIVE_SCALE), opaque: false },
  { name: 'notification-icon', size: 96, drawing: stoop(1.4), opaque: false },
  { name: 'splash', size: 512, drawing: ROUNDED_SQUARE + stoop(1), opaque: false },
  { name: 'logo', size: 192, drawing: ROUNDED_SQUARE + stoop(1), opaque: false },
];

for (const { name, size, drawing, opaque } of PICTURES) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${DEFINITIONS}${drawing}
    </svg>`;
  // The App Store refuses an icon that has an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(opaque)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS, `${name}.png`));
}
