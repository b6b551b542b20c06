import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { createTemplateFormSchema } from '../domain/planning/templateSchema';
import Button from './Button';
import TextField from './TextField';

interface TemplateNameFormProps {
  initialName: string;
  /** The names of the other templates. */
  otherNames: string[];
  onSubmit(name: string): Promise<void>;
}

/** The content of the sheet that names or renames a template. */
export default function TemplateNameForm({
  initialName,
  otherNames,
  onSubmit,
}: TemplateNameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: standardSchemaResolver(createTemplateFormSchema(otherNames)),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <View className="gap-3">
      <TextField
        label="Template name"
        placeholder="Busy week"
        isInSheet
        returnKeyType="done"
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" onPress={submitForm} />
    </View>
  );
}
