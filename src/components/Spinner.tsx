import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export default function Spinner({
  color = 'accent',
  size = 'small',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />
  );
}
