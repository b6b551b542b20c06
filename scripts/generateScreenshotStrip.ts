import sharp from 'sharp';

const SCREENSHOT_NAMES = [
  '390-light/confirm-list',
  '390-light/ideas-list',
  '390-light/idea-detail',
  '390-light/week-planned',
  '390-dark/tonight-idea',
];
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 24;

const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="${WIDTH}" height="${HEIGHT}" rx="44"/></svg>`,
);

function readRoundedScreenshot(name: string): Promise<Buffer> {
  return sharp(`build/screenshots/${name}.png`)
    .resize(WIDTH, HEIGHT)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

/** Writes the README's picture from the output of `npm run screenshots`. */
async function writeScreenshotStrip(): Promise<void> {
  const screenshots = await Promise.all(
    SCREENSHOT_NAMES.map(readRoundedScreenshot),
  );
  const width = screenshots.length * (WIDTH + GAP) + GAP;

  await sharp({
    create: {
      width,
      height: HEIGHT + 2 * GAP,
      channels: 3,
      background: '#E2D9CC',
    },
  })
    .composite(
      screenshots.map((input, index) => ({
        input,
        top: GAP,
        left: GAP + index * (WIDTH + GAP),
      })),
    )
    .png({ compressionLevel: 9 })
    .toFile('docs/screenshots.png');
}

writeScreenshotStrip();
