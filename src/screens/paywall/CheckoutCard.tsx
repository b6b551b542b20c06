import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../services/ServicesContext';
import ThemeScope from '../../theme/ThemeScope';
import SubscriptionOffer from './SubscriptionOffer';
import type { Checkout } from './useCheckout';

interface CheckoutCardProps {
  checkout: Checkout;
  isSubscribed: boolean;
}

export default function CheckoutCard({
  checkout,
  isSubscribed,
}: CheckoutCardProps): ReactElement {
  const navigation = useNavigation();
  const { managementUrl, termsUrl } = useServices().billing;
  const openUrl = useOpenUrl();

  return (
    <ThemeScope colorScheme="dark">
      <View className="gap-1 rounded-hero border border-border bg-surface px-4 pb-1 pt-4">
        {isSubscribed ? (
          <View className="gap-3">
            <Notice
              tone="success"
              icon={CircleCheck}
              title="You’re subscribed."
              message="Everything here is unlocked. Thank you!"
            />
            <Button
              label="Manage subscription"
              trailingIcon={ExternalLink}
              onPress={() => openUrl(managementUrl)}
            />
          </View>
        ) : (
          <SubscriptionOffer checkout={checkout} />
        )}
        <View className="flex-row flex-wrap justify-center gap-x-7">
          {!isSubscribed && (
            <Button
              label="Restore"
              variant="text"
              isBusy={checkout.runningOperation === 'restore'}
              isDisabled={checkout.runningOperation === 'purchase'}
              onPress={() => checkout.runOperation('restore')}
            />
          )}
          <Button
            label="Terms"
            variant="text"
            onPress={() => openUrl(termsUrl)}
          />
          <Button
            label="Privacy"
            variant="text"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </View>
    </ThemeScope>
  );
}
