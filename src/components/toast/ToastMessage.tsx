import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../Icon';
import Typography from '../Typography';
import type { ToastOptions } from './ToastContext';

const KIND_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export default function ToastMessage({
  message,
  detail,
  kind = 'success',
}: Omit<ToastOptions, 'action'>): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-3 pl-4 pr-3">
      <Icon {...KIND_ICONS[kind]} />
      <View className="flex-1">
        <Typography variant="label">{message}</Typography>
        {detail !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
    </View>
  );
}
