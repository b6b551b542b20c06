import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';

export default function PrivacyNote(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={Lock} size={14} color="textSecondary" />
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        Photos never leave your phone
      </Typography>
    </View>
  );
}
