// Redraws app/assets: `npx tsx scripts/ios/drawIcons.ts`. The mark is the app's dial around one chosen photo.
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const ACCENT = { light: '#0A5CCB', dark: '#6CB2FF' };
const TICKS = 48;
const TICKS_TURNED = 32;

function dial(ink: string): string {
  return Array.from({ length: TICKS }, (_, tick) => {
    const length = tick % 4 === 0 ? 62 : 34;
    const opacity = tick <= TICKS_TURNED ? 1 : 0.38;
    return `<path d="M0 -396v${length}" transform="rotate(${(tick * 360) / TICKS})"
      stroke="${ink}" stroke-width="20" stroke-linecap="round" opacity="${opacity}"/>`;
  }).join('');
}

function photo(ink: string, scale = 1): string {
  const frame = 'x="-186" y="-186" width="372" height="372" rx="78"';
  return `<g transform="scale(${scale})" fill="${ink}">
    <clipPath id="frame"><rect ${frame}/></clipPath>
    <rect ${frame} fill="none" stroke="${ink}" stroke-width="30"/>
    <circle cx="68" cy="-68" r="42"/>
    <path clip-path="url(#frame)" d="M-200 104L-86 -14q20 -20 40 0L44 84L84 48q18 -16 36 2L200 130V200H-200z"/>
  </g>`;
}

function canvas(...shapes: string[]): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

const mark = (ink: string): Sharp => canvas(dial(ink), photo(ink));
const tile = `<rect x="-512" y="-512" width="1024" height="1024" rx="230" fill="${ACCENT.light}"/>`;

const pictures = {
  // The App Store refuses an icon with transparency, while iOS supplies the dark icon's ground itself.
  icon: mark('#FFFFFF').flatten({ background: ACCENT.light }),
  'icon-dark': mark(ACCENT.dark),
  splash: mark(ACCENT.light),
  // Ticks blur at the size of a browser tab.
  favicon: canvas(tile, photo('#FFFFFF', 1.7)).resize(96),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../../app/assets/${name}.png`, import.meta.url)));
}
