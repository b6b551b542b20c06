import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Spinner from '../../components/Spinner';
import Typography from '../../components/Typography';
import CheckoutNotice from './CheckoutNotice';
import type { Checkout } from './useCheckout';

/** The price, the renewal terms and the main action. */
export default function SubscriptionOffer({
  checkout,
}: {
  checkout: Checkout;
}): ReactElement {
  const { price, isLoadingPrice, runningOperation, issue } = checkout;
  const notice = issue && <CheckoutNotice issue={issue} />;

  if (price === undefined && !isLoadingPrice) {
    return (
      <View className="gap-3">
        {notice}
        <Button
          label="Try again"
          isDisabled={runningOperation !== null}
          onPress={checkout.retryStore}
        />
      </View>
    );
  }

  return (
    <View className="gap-3">
      <View className="items-center">
        {isLoadingPrice ? (
          <View className="min-h-[38px] flex-row items-center gap-2.5">
            <Spinner />
            <Typography variant="label" className="shrink">
              Getting the price…
            </Typography>
          </View>
        ) : (
          <View
            accessible
            className="max-w-full flex-row flex-wrap items-baseline justify-center gap-x-2"
          >
            <Typography variant="display">{price}</Typography>
            <Typography color="textSecondary">a year</Typography>
          </View>
        )}
        <Typography
          variant="caption"
          color="textSecondary"
          className="text-center"
        >
          Auto-renews yearly until you cancel. Ideas and weekly planning stay
          free.
        </Typography>
      </View>
      {notice}
      <Button
        label="Subscribe"
        isBusy={runningOperation === 'purchase'}
        isDisabled={
          isLoadingPrice ||
          runningOperation === 'restore' ||
          issue === 'pending'
        }
        onPress={() => checkout.runOperation('purchase')}
      />
    </View>
  );
}
