import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { RADIUS, SPACING, TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { InlineError } from './InlineError';

/**
 * An outlined input with its label above and its error or hint below. `label` is
 * the accessible name; `labelElement` replaces its visible form, and null hides
 * it. `actions` are buttons inside the outline, and `overlay` covers the input.
 */
export function TextField({
  label,
  labelElement = label,
  counter,
  icon,
  error,
  hint,
  actions,
  overlay,
  multiline = false,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardVisible();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {labelElement !== null && (
        <View style={styles.labelRow}>
          <AppText
            aria-hidden
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.label}
          >
            {labelElement}
          </AppText>
          {counter}
        </View>
      )}
      <View
        style={[
          styles.outline,
          !multiline && styles.singleLineOutline,
          isFocused && styles.focusedOutline,
          Boolean(error || overlay) && [
            styles.focusedOutline,
            styles.alertOutline,
          ],
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="onSurfaceVariant" />
          </View>
        )}
        <View style={!multiline && styles.singleLineInputArea}>
          <AppTextInput
            {...inputProps}
            aria-label={label}
            accessibilityHint={error ?? hint}
            variant={multiline ? 'message' : 'body'}
            multiline={multiline}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={
              multiline
                ? [
                    styles.multilineInput,
                    isKeyboardVisible && styles.shortInput,
                  ]
                : styles.singleLineInput
            }
          />
          {overlay}
        </View>
        <View style={[styles.actions, multiline && styles.multilineActions]}>
          {actions}
        </View>
      </View>
      {error && <InlineError text={error} />}
      {hint && !error && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: { gap: SPACING.xs + 2 },
    labelRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
    label: { flexShrink: 1, fontWeight: '500' },
    // The padding makes up the focused border's extra width, so nothing shifts.
    outline: {
      padding: 1,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    singleLineOutline: { flexDirection: 'row', alignItems: 'center' },
    focusedOutline: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    alertOutline: { borderColor: colors.error },
    icon: { paddingStart: SPACING.md },
    singleLineInputArea: { flex: 1 },
    singleLineInput: {
      minHeight: TARGET_SIZE.control - 4,
      paddingHorizontal: SPACING.md,
    },
    multilineInput: { height: 156, padding: SPACING.md },
    shortInput: { height: 90 },
    actions: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      paddingEnd: 2,
    },
    multilineActions: { padding: SPACING.sm, paddingEnd: SPACING.sm },
  });
