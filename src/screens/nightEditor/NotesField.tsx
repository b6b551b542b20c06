import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import TextField from '../../components/TextField';
import type { NightFormValues } from '../../domain/planning/nightForm';
import {
  countCharacters,
  MAX_NOTES_LENGTH,
} from '../../domain/planning/nightSchema';

export default function NotesField(): ReactElement {
  const { field, fieldState } = useController<NightFormValues, 'notes'>({
    name: 'notes',
  });
  return (
    <TextField
      label="Notes"
      hint={`${countCharacters(field.value.trim())} / ${MAX_NOTES_LENGTH}`}
      placeholder="Anything to remember?"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
