import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '../../domain/billing/entitlement';
import { parseLocalDate } from '../../domain/planning/localDate';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import ThemeScope from '../../theme/ThemeScope';
import Button from '../../components/Button';
import Card from '../../components/Card';
import type { EmojiName } from '../../components/illustration/emoji';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import Typography from '../../components/Typography';

const STATUS_CONTENT: Record<
  SubscriptionStatus,
  { emojiName: EmojiName; title: string; detail: string }
> = {
  free: {
    emojiName: 'green-salad',
    title: 'Free plan',
    detail: 'Pro adds smart fill, templates, history and more.',
  },
  active: {
    emojiName: 'party-popper',
    title: 'Second Supper Pro',
    detail: 'Your subscription is active.',
  },
  pending: {
    emojiName: 'hourglass-not-done',
    title: 'Purchase pending',
    detail: 'Pro unlocks as soon as the payment is approved.',
  },
  expired: {
    emojiName: 'locked',
    title: 'Pro has ended',
    detail: 'Your past weeks, templates and styles are all kept.',
  },
};

export default function EntitlementCard(): ReactElement {
  const navigation = useNavigation();
  const { billing, device } = useServices();
  const openUrl = useOpenUrl();
  const today = useToday();
  const entitlement = useEntitlement();
  const status = getSubscriptionStatus(entitlement);
  const { emojiName, title, detail } = STATUS_CONTENT[status];

  // On Android, `expiresAt` is only an estimate.
  const expiresAt = device.platform === 'ios' ? entitlement?.expiresAt : null;
  const shouldShowExpiry =
    status === 'active' &&
    expiresAt &&
    isAfter(expiresAt, parseLocalDate(today));

  return (
    <ThemeScope colorScheme="dark">
      <Card variant="hero" className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="h-14 w-14 items-center justify-center rounded-control bg-accentSurface">
            <EmojiIcon name={emojiName} size={38} />
          </View>
          <View className="flex-1">
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {shouldShowExpiry
                ? `Active until ${format(expiresAt, 'd MMMM yyyy')}`
                : detail}
            </Typography>
          </View>
        </View>
        {status === 'active' ? (
          <View className="-mb-2">
            <Button
              label="Manage subscription"
              variant="secondary"
              trailingIcon={ExternalLink}
              onPress={() => openUrl(billing.managementUrl)}
            />
            <Button
              label="See what’s included"
              variant="text"
              onPress={() => navigation.navigate('Paywall')}
            />
          </View>
        ) : (
          <Button
            label={
              status === 'pending' ? 'See what’s included' : 'Upgrade to Pro'
            }
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Card>
    </ThemeScope>
  );
}
