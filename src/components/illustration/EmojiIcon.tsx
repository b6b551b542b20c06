import { memo, type ReactElement } from 'react';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';
import { type EmojiName, renderEmojiSvg } from './emoji';

interface EmojiIconProps {
  name: EmojiName;
  size: number;
}

const syntaxTreeCache: Partial<Record<EmojiName, JsxAST | null>> = {};

function EmojiIcon({ name, size }: EmojiIconProps): ReactElement {
  const syntaxTree = (syntaxTreeCache[name] ??= parse(
    renderEmojiSvg(name, size),
  ));

  return (
    <SvgAst
      ast={syntaxTree}
      override={{ width: size, height: size, 'aria-hidden': true }}
    />
  );
}

export default memo(EmojiIcon);
