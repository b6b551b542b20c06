import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import TextField from '../../components/TextField';
import { capitalizeText } from '../../domain/formatText';
import {
  MAX_SEASONING_COUNT,
  seasoningsTextSchema,
} from '../../domain/ideas/customStyleSchema';
import { normalizeText } from '../../domain/normalizeText';

const SUGGESTED_SEASONINGS = [
  'smoked paprika',
  'cumin',
  'chilli flakes',
  'garlic powder',
  'oregano',
  'black pepper',
  'ground ginger',
  'turmeric',
  'thyme',
  'sumac',
];

interface SeasoningsFieldProps {
  text: string;
  errorMessage?: string;
  onChange(text: string): void;
}

/** A typed list of seasonings, with chips that append common ones. */
export default function SeasoningsField({
  text,
  errorMessage,
  onChange,
}: SeasoningsFieldProps): ReactElement {
  const seasonings = seasoningsTextSchema.safeParse(text).data;
  const isAtLimit = seasonings?.length === MAX_SEASONING_COUNT;
  const normalizedText = normalizeText(text);

  function appendSeasoning(seasoning: string): void {
    const listText = text.trim().replace(/,$/, '');
    onChange(listText ? `${listText}, ${seasoning}` : seasoning);
  }

  return (
    <View className="gap-2">
      <TextField
        label="Seasonings"
        hint={
          seasonings
            ? `${seasonings.length} of ${MAX_SEASONING_COUNT}`
            : `Up to ${MAX_SEASONING_COUNT}`
        }
        placeholder="Type a list, or tap the ones below"
        autoCapitalize="none"
        multiline
        value={text}
        errorMessage={errorMessage}
        onChangeText={onChange}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-gutter grow-0"
      >
        <View className="flex-row gap-2 px-gutter">
          {SUGGESTED_SEASONINGS.filter(
            seasoning => !normalizedText.includes(seasoning),
          ).map(seasoning => (
            <Chip
              key={seasoning}
              label={capitalizeText(seasoning)}
              icon={Plus}
              isDisabled={isAtLimit}
              onPress={() => appendSeasoning(seasoning)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
