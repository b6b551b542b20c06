import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_SIZES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import FieldError from './FieldError';
import Icon from './Icon';
import Typography from './Typography';

type InputProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'multiline'
  | 'returnKeyType'
  | 'submitBehavior'
>;

interface TextFieldProps extends InputProps {
  /** The visible label and the accessible name. */
  label: string;
  isLabelHidden?: boolean;
  /** Displayed opposite the label, such as `Optional` or `25 / 200`. */
  hint?: string;
  errorMessage?: string;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  /** Set inside a sheet, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  icon,
  trailing,
  isInSheet = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const hasError = errorMessage !== undefined;
  const borderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <View className="flex-row items-center justify-between gap-3">
          <Typography variant="label" className="shrink">
            {label}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {hint}
          </Typography>
        </View>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-control border bg-surface pl-3.5',
          trailing ? 'pr-1' : 'pr-3.5',
          hasError ? 'border-danger' : borderClass,
        )}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          accessibilityLabel={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bodyLarge}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

// BottomSheetTextInput does not accept className.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: TEXT_SIZES.bodyLarge[0],
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
