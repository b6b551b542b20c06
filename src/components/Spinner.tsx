import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface SpinnerProps {
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

export default function Spinner({
  label = 'Loading',
  color = 'accent',
  size = 'small',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} color={colors[color]} size={size} />
  );
}
