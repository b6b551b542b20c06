import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import SafetyNotice from '../../components/SafetyNotice';
import { useToast } from '../../components/toast/ToastContext';
import Typography from '../../components/Typography';
import { getMissingFoodHint } from '../../domain/confirmation/missingFoodHint';
import { updateRecentItems } from '../../domain/confirmation/quickItems';
import { getConfirmedItems } from '../../domain/confirmation/rows';
import type { StackRouteProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import FoodInputLayout, { type FoodInputHandle } from './FoodInputLayout';
import FoodRowList from './FoodRowList';
import IdeasPreloader from './IdeasPreloader';
import PhotoSummary from './PhotoSummary';
import { useRowActions } from './useRowActions';

export default function ConfirmScreen({
  navigation,
}: StackRouteProps<'Confirm'>): ReactElement {
  const { scanSession, settings } = useStores();
  const detectionOutcome = useStore(
    scanSession,
    session => session.detectionOutcome,
  );
  const hasRows = useStore(scanSession, ({ rows }) => rows.length > 0);
  const missingFoodHint = useStore(scanSession, ({ rows }) =>
    getMissingFoodHint(rows),
  );
  const { clearRows } = useRowActions();
  const isNarrowScreen = useIsNarrowScreen();
  const showToast = useToast();
  const foodInputRef = useRef<FoodInputHandle>(null);

  function openIdeas(): void {
    if (!foodInputRef.current?.submitPendingText()) {
      return;
    }
    const { rows } = scanSession.getState();
    settings.setState(({ recentItems }) => ({
      recentItems: updateRecentItems(recentItems, getConfirmedItems(rows)),
    }));
    showToast(null);
    Keyboard.dismiss();
    navigation.navigate('Ideas', { rows });
  }

  return (
    <StackScreenLayout
      title={detectionOutcome === 'found' ? 'Is this right?' : 'Your leftovers'}
      actions={
        (hasRows || detectionOutcome) && (
          <Button label="Clear" variant="text" onPress={clearRows} />
        )
      }
      footer={
        <View className="w-full gap-2">
          {missingFoodHint !== null && (
            <Typography
              variant="caption"
              color="textSecondary"
              className="text-center"
            >
              {missingFoodHint}
            </Typography>
          )}
          <Button
            label="Get ideas"
            trailingIcon={ArrowRight}
            isDisabled={missingFoodHint !== null}
            onPress={openIdeas}
          />
        </View>
      }
    >
      <FoodInputLayout
        ref={foodInputRef}
        chipLineCount={isNarrowScreen || detectionOutcome === 'found' ? 1 : 2}
      >
        <SafetyNotice title="Recognition can be wrong, so confirm every item." />
        {detectionOutcome && (
          <PhotoSummary outcome={detectionOutcome} hasRows={hasRows} />
        )}
        {(hasRows || detectionOutcome === null) && <FoodRowList />}
      </FoodInputLayout>
      <IdeasPreloader />
    </StackScreenLayout>
  );
}
