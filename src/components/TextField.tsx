import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, fonts, radii, sizes, spacing, useTheme } from '@/theme';

import { IconButton } from './Button';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isRound?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, error, hint, icon: Icon, trailing, isRound, ...input } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  // The accent is too close to the error colour to mark the focus.
  const borderColor = error ? colors.error : isFocused ? colors.text : colors.border;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.box, isRound && styles.round, { borderColor }]}>
        {Icon && <Icon size={18} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to a string field of react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clear = () => props.onChangeText('');
  return (
    <TextField
      isLabelHidden
      isRound
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton icon={X} variant="quiet" label={t('actions.clear')} onPress={clear} />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radii.sheet, paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
