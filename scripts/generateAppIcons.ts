/** Writes the logo and the iOS and Android app icons, which all show one dish illustration. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawDish } from '../src/components/illustration/drawDish';
import { renderPathsSvg } from '../src/components/illustration/drawing/layers';
import { LOGO_DISH } from '../src/components/illustration/logoDish';
import { type ColorScheme, PALETTES } from '../src/theme/tokens';

const LOGO_PATH = 'assets/brand/logo.svg';
const IOS_DIRECTORY = 'ios/SecondSupper/Images.xcassets/AppIcon.appiconset';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const IOS_ICON_PIXELS = 1024;
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const ADAPTIVE_SAFE_ZONE_DP = 64;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const LOGO_SIZE = 100;

/** The logo reduced to one colour: the pan, a floret, a slice of carrot and grains of rice. */
const MONOCHROME_LOGO_SVG = `<svg viewBox="-104 -104 208 208" fill="none" stroke="#000000" stroke-linecap="round">
  <circle r="80" stroke-width="14"/>
  <path d="M82-17C108-20 108 20 82 17M-82-17C-108-20-108 20-82 17" stroke-width="8" transform="rotate(-32)"/>
  <g transform="translate(-21 -17) rotate(-25)">
    <path d="M-18-3H18M-9-18h.1M9-18h.1" stroke-width="28"/>
    <path d="M0 0V24" stroke-width="14"/>
  </g>
  <circle cx="22" cy="31" r="13" stroke-width="12"/>
  <path d="M-48 14l10 7M-24 45l9-9M22-44l9 9M38-6l12-5" stroke-width="10"/>
</svg>`;

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

interface IconOptions {
  /** The logo's width as a fraction of the icon's. */
  logoScale?: number;
  backgroundColor?: string;
  cornerRadiusPercent?: number;
  logoSvg?: string;
}

function renderLogoSvg(colorScheme: ColorScheme): string {
  return renderPathsSvg(drawDish(LOGO_DISH, LOGO_SIZE, colorScheme), LOGO_SIZE);
}

function renderIcon(
  pixelSize: number,
  {
    logoScale = 0.92,
    backgroundColor = 'none',
    cornerRadiusPercent = 0,
    logoSvg = renderLogoSvg('light'),
  }: IconOptions = {},
): Sharp {
  const offset = (LOGO_SIZE * (1 - logoScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IOS_ICON_PIXELS}" height="${IOS_ICON_PIXELS}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" fill="${backgroundColor}"/>
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">${logoSvg}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).resize(pixelSize).png();
}

function writeTextFile(path: string, text: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

async function writeIosIcons(): Promise<void> {
  await renderIcon(IOS_ICON_PIXELS, { backgroundColor: PALETTES.light.accent })
    .removeAlpha()
    .toFile(`${IOS_DIRECTORY}/icon.png`);
  // iOS draws its own background behind the dark icon.
  await renderIcon(IOS_ICON_PIXELS, { logoSvg: renderLogoSvg('dark') }).toFile(
    `${IOS_DIRECTORY}/icon-dark.png`,
  );
  await renderIcon(IOS_ICON_PIXELS, {
    backgroundColor: '#000000',
    logoSvg: renderLogoSvg('dark'),
  })
    .removeAlpha()
    .grayscale()
    .toFile(`${IOS_DIRECTORY}/icon-tinted.png`);

  const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  const variants = ['dark', 'tinted'].map(value => ({
    appearances: [{ appearance: 'luminosity', value }],
    filename: `icon-${value}.png`,
    ...slot,
  }));
  const contents = {
    images: [{ filename: 'icon.png', ...slot }, ...variants],
    info: { author: 'xcode', version: 1 },
  };
  writeTextFile(
    `${IOS_DIRECTORY}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeAndroidIcons(): Promise<void> {
  const backgroundColor = PALETTES.light.accent;
  const logoScale = ADAPTIVE_SAFE_ZONE_DP / ADAPTIVE_ICON_DP;
  const icons: [name: string, sizeDp: number, options: IconOptions][] = [
    [
      'ic_launcher',
      LEGACY_ICON_DP,
      { backgroundColor, cornerRadiusPercent: 20 },
    ],
    [
      'ic_launcher_round',
      LEGACY_ICON_DP,
      { backgroundColor, cornerRadiusPercent: 50 },
    ],
    ['ic_launcher_foreground', ADAPTIVE_ICON_DP, { logoScale }],
    [
      'ic_launcher_monochrome',
      ADAPTIVE_ICON_DP,
      { logoScale, logoSvg: MONOCHROME_LOGO_SVG },
    ],
  ];
  for (const [density, pixelsPerDp] of Object.entries(ANDROID_DENSITIES)) {
    for (const [name, sizeDp, options] of icons) {
      await renderIcon(sizeDp * pixelsPerDp, options).toFile(
        `${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`,
      );
    }
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    writeTextFile(
      `${ANDROID_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`,
      ADAPTIVE_ICON_XML,
    );
  }
}

async function writeAppIcons(): Promise<void> {
  writeTextFile(LOGO_PATH, `${renderLogoSvg('light')}\n`);
  await writeIosIcons();
  await writeAndroidIcons();
}

writeAppIcons();
