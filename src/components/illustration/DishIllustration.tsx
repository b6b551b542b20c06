import { type ReactElement, useMemo } from 'react';
import { useTheme } from '../../theme/useTheme';
import { type PicturedDish, drawDish } from './drawDish';
import PathPicture from './PathPicture';

interface DishIllustrationProps {
  dish: PicturedDish;
  size: number;
}

/** A dish seen from above, drawn from its own items. */
export default function DishIllustration({
  dish: { presentation, style, items },
  size,
}: DishIllustrationProps): ReactElement {
  const { colorScheme } = useTheme();

  return useMemo(() => {
    const paths = drawDish({ presentation, style, items }, size, colorScheme);
    return <PathPicture paths={paths} size={size} />;
  }, [presentation, style, items, size, colorScheme]);
}
