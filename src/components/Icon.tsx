import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
}

export default memo(Icon);
