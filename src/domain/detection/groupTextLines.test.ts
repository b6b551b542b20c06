import { groupTextLines } from './groupTextLines';

function buildLine(text, x, y, height = 0.05) {
  return { text, x, y, width: 0.3, height };
}

function getBlockTexts(lines) {
  return groupTextLines(lines).map(block => block.map(line => line.text));
}

it('joins a name that is split across lines, from top to bottom', () => {
  const lines = [buildLine('STOCK', 0.1, 0.17), buildLine('CHICKEN', 0.1, 0.1)];

  expect(getBlockTexts(lines)).toEqual([['CHICKEN', 'STOCK']]);
});

it('separates packages that are side by side', () => {
  const lines = [
    buildLine('CHICKEN', 0.1, 0.1),
    buildLine('BASMATI', 0.6, 0.11),
    buildLine('STOCK', 0.1, 0.17),
    buildLine('RICE', 0.6, 0.18),
  ];

  expect(getBlockTexts(lines)).toEqual([
    ['CHICKEN', 'STOCK'],
    ['BASMATI', 'RICE'],
  ]);
});

it('separates small print from the name above it', () => {
  const lines = [
    buildLine('PESTO', 0.1, 0.1),
    buildLine('Serve with pasta', 0.1, 0.18, 0.01),
  ];

  expect(getBlockTexts(lines)).toEqual([['PESTO'], ['Serve with pasta']]);
});
