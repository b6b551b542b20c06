import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod/v3';
import Button from './Button';
import TextField from './TextField';

interface NameFormProps {
  label: string;
  placeholder: string;
  initialName?: string;
  schema: z.ZodType<{ name: string }>;
  onSubmit(name: string): Promise<void>;
}

/** The content of a sheet that asks for one name. */
export default function NameForm({
  label,
  placeholder,
  initialName = '',
  schema,
  onSubmit,
}: NameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: standardSchemaResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <View className="gap-3">
      <TextField
        label={label}
        placeholder={placeholder}
        isInSheet
        autoFocus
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
