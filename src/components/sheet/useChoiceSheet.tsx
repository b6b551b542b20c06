import type { ReactNode } from 'react';
import { View } from 'react-native';
import Button, { type ButtonVariant } from '../Button';
import { useSheet } from './SheetContext';

export interface Choice<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

interface ChoiceOptions<Value> {
  title: string;
  message: string;
  /** Displayed between the message and the buttons. */
  content?: ReactNode;
  choices: Choice<Value>[];
  cancelLabel?: string;
}

type AskChoice = <const Value>(
  options: ChoiceOptions<Value>,
) => Promise<Value | undefined>;

/** Returns a function that asks a question in a sheet. It resolves with `undefined` if cancelled. */
export function useChoiceSheet(): AskChoice {
  const openSheet = useSheet();
  return ({ title, message, content, choices, cancelLabel = 'Cancel' }) =>
    openSheet({
      title,
      message,
      renderContent: close => (
        <>
          {content}
          <View className="gap-2 pt-1">
            {choices.map(({ value, label, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => close(value)}
              />
            ))}
            <Button
              label={cancelLabel}
              variant="text"
              onPress={() => close()}
            />
          </View>
        </>
      ),
    });
}
