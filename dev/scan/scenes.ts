import {
  type EmojiName,
  renderEmojiSvg,
} from '../../src/components/illustration/emoji';
import type { CannedScene } from './createCannedDetector';

interface DrawnScene extends CannedScene {
  description: string;
  imageUri: string;
}

const WORKTOP_SVG = `
  <rect width="600" height="800" fill="#8A5F3E"/>
  <path d="M100 0v800M230 0v800M370 0v800M500 0v800" stroke="#754E31" stroke-width="4"/>
  <rect x="56" y="152" width="500" height="520" rx="44" fill="#5E3D25" opacity=".5"/>
  <rect x="50" y="140" width="500" height="520" rx="44" fill="#F4E6CF"/>
  <rect x="70" y="160" width="460" height="480" rx="30" fill="none" stroke="#E5D0AE" stroke-width="5"/>`;

/** Draws `name` centred on (`x`, `y`) and rotated by `degrees`. */
function drawFood(
  name: EmojiName,
  x: number,
  y: number,
  size: number,
  degrees: number,
): string {
  const transform = `translate(${x} ${y}) rotate(${degrees}) translate(${-size / 2} ${-size / 2})`;
  return `<g transform="${transform}">${renderEmojiSvg(name, size)}</g>`;
}

function drawPackage(lines: string[]): string {
  const textElements = lines.map(
    (line, index) => `<text y="${index * 34 - 22}">${line}</text>`,
  );
  return `
    <g transform="translate(235 335) rotate(-7)" text-anchor="middle" font-family="sans-serif" font-size="25" font-weight="bold" fill="#17435C">
      <rect x="-135" y="-105" width="270" height="210" rx="22" fill="#2F7599"/>
      <rect x="-124" y="-94" width="248" height="188" rx="14" fill="#BFE0EE"/>
      <rect x="-135" y="-62" width="270" height="126" fill="#FFFFFF"/>
      ${textElements.join('')}
    </g>`;
}

function createImageUri(elements: string[]): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 600 800">${WORKTOP_SVG}<g style="filter: drop-shadow(3px 7px 4px #5E3D2555)">${elements.join('')}</g></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

const PACKAGE_LINES = ['COOKED', 'KING PRAWNS', '150 g'];

/** What the stand-in camera sees, in order. */
export const SCENES: DrawnScene[] = [
  {
    description: 'Broccoli, a carrot and an egg',
    labels: { Broccoli: 0.94, Carrot: 0.88, Egg: 0.81 },
    text: '',
    imageUri: createImageUri([
      drawFood('broccoli', 200, 320, 220, -12),
      drawFood('carrot', 400, 400, 230, -8),
      drawFood('egg', 210, 520, 120, 18),
    ]),
  },
  {
    description: 'A potato, a pepper, a tomato and a small mushroom',
    labels: { Tomato: 0.92, Potato: 0.86, 'Bell pepper': 0.8, Mushroom: 0.48 },
    text: '',
    imageUri: createImageUri([
      drawFood('potato', 195, 305, 190, 10),
      drawFood('bell-pepper', 405, 320, 180, 14),
      drawFood('tomato', 235, 505, 155, -8),
      drawFood('brown-mushroom', 415, 510, 95, 24),
    ]),
  },
  {
    description: 'A packet of cooked king prawns, a tomato and a cucumber',
    labels: { Tomato: 0.88, Cucumber: 0.82 },
    text: PACKAGE_LINES.join('\n'),
    imageUri: createImageUri([
      drawPackage(PACKAGE_LINES),
      drawFood('cucumber', 415, 490, 200, 0),
      drawFood('tomato', 200, 535, 135, 10),
    ]),
  },
];
