import clsx from 'clsx';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useRef,
} from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import SafetyNotice from '../../components/SafetyNotice';
import TextField from '../../components/TextField';
import { useToast } from '../../components/toast/ToastContext';
import Typography from '../../components/Typography';
import { getMissingFoodHint } from '../../domain/confirmation/missingFoodHint';
import { updateRecentItems } from '../../domain/confirmation/quickItems';
import { getConfirmedItems } from '../../domain/confirmation/rows';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import type { StackRouteProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import FoodRowList from './FoodRowList';
import FoodSuggestions from './FoodSuggestions';
import PhotoSummary from './PhotoSummary';
import QuickItemChips from './QuickItemChips';
import { useEntryItem } from './useEntryItem';
import { useFoodInput } from './useFoodInput';
import { useRowActions } from './useRowActions';

export default function ConfirmScreen({
  navigation,
}: StackRouteProps<'Confirm'>): ReactElement {
  const { scanSession, settings } = useStores();
  const detectionOutcome = useStore(
    scanSession,
    session => session.detectionOutcome,
  );
  const rowCount = useStore(scanSession, ({ rows }) => rows.length);
  const hasRows = rowCount > 0;
  const missingFoodHint = useStore(scanSession, ({ rows }) =>
    getMissingFoodHint(rows),
  );
  const { text, errorMessage, activeEntry, changeText, submitText } =
    useFoodInput();
  const { clearRows } = useRowActions();
  const resolveItem = useEntryItem();
  const isNarrowScreen = useIsNarrowScreen();
  const showToast = useToast();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // Repeats when a row is added or deleted. An edit renders only its row.
  useScreenPreload(
    useCallback(
      () =>
        rowCount > 0 && missingFoodHint === null
          ? { name: 'Ideas', params: { rows: scanSession.getState().rows } }
          : null,
      [missingFoodHint, rowCount, scanSession],
    ),
  );

  function showSuggestions(newText: string): void {
    changeText(newText);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function addSuggestion(entry: FoodEntry): Promise<void> {
    const item = await resolveItem(entry);
    if (item) {
      submitText(item);
    }
  }

  function openIdeas(): void {
    // Text left in the field is added first. Once its error has been seen, it no longer blocks.
    if (errorMessage === undefined && !submitText()) {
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
      <View className="px-gutter pb-2">
        <TextField
          label="Add a food"
          isLabelHidden
          placeholder="Add a food, like “2 eggs”"
          icon={Plus}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={text}
          errorMessage={errorMessage}
          onChangeText={showSuggestions}
          onSubmitEditing={() =>
            text === '' ? Keyboard.dismiss() : submitText()
          }
          trailing={
            text !== '' && (
              <Button
                label="Add"
                variant="text"
                className="px-2.5"
                onPress={() => submitText()}
              />
            )
          }
        />
      </View>
      <ScrollContent ref={scrollRef}>
        {activeEntry && (
          <FoodSuggestions entry={activeEntry} onSelect={addSuggestion} />
        )}
        <View
          aria-hidden={text !== ''}
          className={clsx(text !== '' && 'hidden')}
        >
          <QuickItemChips
            lineCount={isNarrowScreen || detectionOutcome === 'found' ? 1 : 2}
          />
        </View>
        <SafetyNotice title="Recognition can be wrong, so confirm every item." />
        {detectionOutcome && (
          <PhotoSummary outcome={detectionOutcome} hasRows={hasRows} />
        )}
        {(hasRows || detectionOutcome === null) && <FoodRowList />}
      </ScrollContent>
    </StackScreenLayout>
  );
}
