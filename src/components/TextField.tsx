import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONTS, RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'defaultValue' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  error?: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  /** A unit shown at the end of the input. */
  suffix?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  value,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = use(IsInSheetContext);
  // A sheet renders through a portal, so `value` arrives late and would overwrite fast typing.
  const [typedText, setTypedText] = useState<string | null>(null);
  // A sheet moves above the keyboard only for its own input component.
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      <AppText variant="labelStrong" color="muted">
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          value={typedText ?? value}
          onChangeText={(text) => {
            if (isInSheet) setTypedText(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setTypedText(null);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="bodyStrong" color="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <View role="alert" style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="label" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="label" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The border of `box` shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.lg },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
}));
