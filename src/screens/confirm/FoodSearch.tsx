import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import TextField from '../../components/TextField';
import { parseTypedText } from '../../domain/confirmation/typedText';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import FoodSuggestions from './FoodSuggestions';

/** The content of the sheet that changes a row's food. */
export default function FoodSearch({
  onSelect,
}: {
  onSelect(entry: FoodEntry): void;
}): ReactElement {
  const [text, setText] = useState('');
  const { activeEntry, lengthMessage } = parseTypedText(text);

  return (
    <View className="gap-3">
      <TextField
        label="What is it really?"
        placeholder="Start typing a food"
        icon={Search}
        isInSheet
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        errorMessage={lengthMessage}
        onChangeText={setText}
        onSubmitEditing={() => activeEntry?.food && onSelect(activeEntry)}
      />
      {activeEntry && (
        <FoodSuggestions entry={activeEntry} onSelect={onSelect} />
      )}
    </View>
  );
}
