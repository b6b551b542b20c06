import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type ComponentRef,
  type ReactElement,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type FieldErrors,
  FormProvider,
  useForm,
  useWatch,
} from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useContentStyle } from '../../components/layout/useContentStyle';
import {
  formatLongDate,
  formatRelativeNight,
} from '../../domain/planning/localDate';
import {
  createFormValues,
  createNightFromForm,
  nightFormSchema,
  type NightFormValues,
} from '../../domain/planning/nightForm';
import type { NightWithIdeas } from '../../domain/planning/types';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNightActions } from '../../hooks/planning/useNightActions';
import { useToday } from '../../hooks/useToday';
import { useUpdateNights } from '../../hooks/planning/useUpdateNights';
import MealFields from './MealFields';
import NotesField from './NotesField';
import StatusCard from './StatusCard';
import StatusPicker from './StatusPicker';

interface NightFormProps {
  night: NightWithIdeas;
  /** False while the screen is only preloaded. */
  isOpen: boolean;
}

export default function NightForm({
  night,
  isOpen,
}: NightFormProps): ReactElement {
  const form = useForm<NightFormValues>({
    defaultValues: createFormValues(night),
    resolver: standardSchemaResolver(nightFormSchema),
    mode: 'onChange',
  });
  const { reset } = form;
  // Opening a preloaded form, Undo, or an idea opened from the form can change `night`.
  // The `values` option would apply the change a frame late.
  useLayoutEffect(() => {
    reset(createFormValues(night), { keepDirtyValues: true });
  }, [night, reset]);
  const status = useWatch({ control: form.control, name: 'status' });
  const goBack = useDiscardGuard(form.formState.isDirty);
  const today = useToday();
  const updateNights = useUpdateNights();
  const { clearNight } = useNightActions();
  const contentStyle = useContentStyle();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isNotesFocused = useRef(false);
  // Set once, so that clearing the night does not open the keyboard.
  const [shouldAutoFocus, setShouldAutoFocus] = useState<boolean>();
  if (isOpen && shouldAutoFocus === undefined) {
    setShouldAutoFocus(night.status !== 'meal');
  }

  async function saveAndClose(values: NightFormValues): Promise<void> {
    const isSaved = await updateNights({
      nights: [createNightFromForm(night.date, values)],
      message: `Saved for ${formatRelativeNight(night.date, today)}`,
    });
    if (isSaved) {
      goBack();
    }
  }

  async function clearAndClose(): Promise<void> {
    if (await clearNight(night)) {
      goBack();
    }
  }

  function scrollToError(errors: FieldErrors<NightFormValues>): void {
    if (errors.mealName) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  /** iOS does not scroll a multiline field above the keyboard. Notes is the last field. */
  function scrollToFocusedNotes(): void {
    if (isNotesFocused.current) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function setNotesFocused(isFocused: boolean): void {
    isNotesFocused.current = isFocused;
    scrollToFocusedNotes();
  }

  return (
    <StackScreenLayout
      title={formatLongDate(night.date)}
      footer={
        <>
          {(night.status !== 'empty' || night.notes !== null) && (
            <Button
              label="Clear night"
              variant="secondary"
              className="grow"
              onPress={clearAndClose}
            />
          )}
          <Button
            label="Save"
            className="grow-[5]"
            onPress={() => form.handleSubmit(saveAndClose, scrollToError)()}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        onLayout={scrollToFocusedNotes}
        onContentSizeChange={scrollToFocusedNotes}
      >
        <FormProvider {...form}>
          <View className="gap-4">
            <StatusPicker />
            {status === 'meal' ? (
              <MealFields shouldAutoFocus={shouldAutoFocus ?? false} />
            ) : (
              <StatusCard status={status} />
            )}
            <View
              onFocus={() => setNotesFocused(true)}
              onBlur={() => setNotesFocused(false)}
            >
              <NotesField />
            </View>
          </View>
        </FormProvider>
      </ScrollView>
    </StackScreenLayout>
  );
}
