import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useDeferredValue } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import ProBoundary from '../../components/ProBoundary';
import TextField from '../../components/TextField';
import { useToast } from '../../components/toast/ToastContext';
import {
  createCustomStyleFormSchema,
  type CustomStyleValues,
} from '../../domain/ideas/customStyleSchema';
import { useCustomStyleActions } from '../../hooks/ideas/useCustomStyleActions';
import { useCustomStyles } from '../../hooks/ideas/useCustomStyles';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsPro } from '../../hooks/billing/useIsPro';
import type { StackRouteProps } from '../../navigation/routes';
import ExampleIdeaCard from './ExampleIdeaCard';
import MethodChips from './MethodChips';
import SeasoningsField from './SeasoningsField';

export default function CustomStyleEditorScreen({
  route,
}: StackRouteProps<'CustomStyleEditor'>): ReactElement {
  const customStyle = route.params?.customStyle;
  const isPro = useIsPro();
  const showToast = useToast();
  const { createStyle, updateStyle } = useCustomStyleActions();
  const { data: styles = [] } = useCustomStyles();
  const otherNames = styles
    .filter(({ id }) => id !== customStyle?.id)
    .map(style => style.name);

  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: customStyle?.name ?? '',
      seasonings: customStyle?.seasonings.join(', ') ?? '',
      method: customStyle?.method ?? 'stir_fry',
    },
    resolver: standardSchemaResolver(createCustomStyleFormSchema(otherNames)),
  });
  const name = useController({ control, name: 'name' });
  const seasonings = useController({ control, name: 'seasonings' });
  const method = useController({ control, name: 'method' });
  // A keystroke renders only the form. The example idea follows in an interruptible render.
  const exampleSeasonings = useDeferredValue(seasonings.field.value);
  const goBack = useDiscardGuard(formState.isDirty);

  async function saveStyle(values: CustomStyleValues): Promise<void> {
    if (
      await (customStyle
        ? updateStyle(customStyle, values)
        : createStyle(values))
    ) {
      goBack();
    }
  }

  // On a small screen the invalid field can be scrolled out of view.
  function reportInvalidForm(): void {
    showToast({ kind: 'error', message: 'Check the fields marked above' });
  }

  return (
    <StackScreenLayout
      title={customStyle ? 'Edit style' : 'New style'}
      footer={
        isPro ? (
          <Button
            label="Save"
            className="grow"
            onPress={handleSubmit(saveStyle, reportInvalidForm)}
          />
        ) : undefined
      }
    >
      <ProBoundary subject="custom styles">
        <ScrollContent>
          <View className="gap-5">
            <TextField
              label="Name"
              placeholder="Smoky barbecue"
              returnKeyType="done"
              value={name.field.value}
              errorMessage={name.fieldState.error?.message}
              onChangeText={name.field.onChange}
            />
            <SeasoningsField
              text={seasonings.field.value}
              errorMessage={seasonings.fieldState.error?.message}
              onChange={seasonings.field.onChange}
            />
            <MethodChips
              selectedMethod={method.field.value}
              onSelect={method.field.onChange}
            />
            <ExampleIdeaCard
              seasonings={exampleSeasonings}
              method={method.field.value}
            />
          </View>
        </ScrollContent>
      </ProBoundary>
    </StackScreenLayout>
  );
}
