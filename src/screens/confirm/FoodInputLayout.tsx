import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import TextField from '../../components/TextField';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import FoodSuggestions from './FoodSuggestions';
import QuickItemChips from './QuickItemChips';
import { useEntryItem } from './useEntryItem';
import { useFoodInput } from './useFoodInput';

export interface FoodInputHandle {
  /** Adds any text left in the field. Returns false if that displays a new error. */
  submitPendingText(): boolean;
}

interface FoodInputLayoutProps {
  ref: Ref<FoodInputHandle>;
  chipLineCount: number;
  children: ReactNode;
}

/** The "Add a food" field above a scrolling column: its suggestions or chips, then `children`. */
export default function FoodInputLayout({
  ref,
  chipLineCount,
  children,
}: FoodInputLayoutProps): ReactElement {
  const { text, errorMessage, activeEntry, changeText, submitText } =
    useFoodInput();
  const resolveItem = useEntryItem();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useImperativeHandle(ref, () => ({
    submitPendingText: () =>
      text === '' || errorMessage !== undefined || submitText(),
  }));

  // The suggestions are at the top of the list.
  useEffect(() => {
    if (text !== '') {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [text]);

  async function addSuggestion(entry: FoodEntry): Promise<void> {
    const item = await resolveItem(entry);
    if (item) {
      submitText(item);
    }
  }

  return (
    <>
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
          onChangeText={changeText}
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
          <QuickItemChips lineCount={chipLineCount} />
        </View>
        {children}
      </ScrollContent>
    </>
  );
}
