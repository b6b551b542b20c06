import { memo, type ReactElement } from 'react';
import { parse, SvgAst } from 'react-native-svg';
import { memoize } from '../../domain/memoize';
import { type EmojiName, renderEmojiSvg } from './emoji';

interface EmojiIconProps {
  name: EmojiName;
  size: number;
}

/** Each icon overrides the size of its document. */
const parseEmoji = memoize((name: EmojiName) =>
  parse(renderEmojiSvg(name, 0))!,
);

function EmojiIcon({ name, size }: EmojiIconProps): ReactElement {
  return (
    <SvgAst
      ast={parseEmoji(name)}
      override={{ width: size, height: size, 'aria-hidden': true }}
    />
  );
}

export default memo(EmojiIcon);
