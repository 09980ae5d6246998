import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing, TARGET_SIZE, typography, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
}

/** A bare text box. Forms use `TextField`, which adds the visible label and the error. */
export function Input({ label, invalid, trailing, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.text}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

interface PickerButtonProps {
  label: string;
  /** The current choice, if there is one. */
  text: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  invalid?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, text, icon = ChevronDown, ...props }: PickerButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownText = text ?? props.placeholder ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}, ${shownText}`}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.box, styles.picker, props.invalid && styles.invalid]}
    >
      <Text color={text === undefined ? 'secondary' : 'text'} numberOfLines={2}>
        {shownText}
      </Text>
      <Icon icon={icon} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_SIZE + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    // The box draws the focus ring, so that it includes `trailing`.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  picker: { justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
}));
