import type { PhotoRegion } from './types';

interface TextLine extends PhotoRegion {
  text: string;
}

/** Whether `line` is under `previousLine`, with a gap smaller than the height of either. */
function isNextLine(previousLine: TextLine, line: TextLine): boolean {
  const hasHorizontalOverlap =
    line.x < previousLine.x + previousLine.width &&
    previousLine.x < line.x + line.width;
  const verticalGap = line.y - (previousLine.y + previousLine.height);
  return (
    hasHorizontalOverlap &&
    verticalGap < Math.min(previousLine.height, line.height)
  );
}

/**
 * Groups recognized `lines` into blocks like ML Kit's, so that a name split across lines stays
 * together and the text of adjacent packages stays apart.
 */
export function groupTextLines(lines: TextLine[]): TextLine[][] {
  const blocks: TextLine[][] = [];
  for (const line of [...lines].sort((first, second) => first.y - second.y)) {
    const precedingBlock = blocks.find(block =>
      isNextLine(block[block.length - 1], line),
    );
    if (precedingBlock) {
      precedingBlock.push(line);
    } else {
      blocks.push([line]);
    }
  }
  return blocks;
}

/** Returns `blocks` in the format of `Detector.recognizeText`. */
export function joinTextBlocks(blocks: { text: string }[][]): string {
  return blocks
    .map(lines => lines.map(line => line.text).join('\n'))
    .join('\n\n');
}
