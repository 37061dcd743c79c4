import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING, TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  outlined: {
    background: 'surface',
    foreground: 'onSurface',
    border: 'border',
  },
  danger: { background: 'error', foreground: 'onError' },
  text: { foreground: 'onSurfaceVariant' },
  primaryText: { foreground: 'onPrimaryContainer' },
  dangerText: { foreground: 'error' },
};

function getColorNames(variant, isDisabled) {
  const { background, border } = VARIANTS[variant];
  if (!isDisabled) {
    return VARIANTS[variant];
  }
  const isFilled = background && !border;
  return { foreground: 'outline', background: isFilled && 'border', border };
}

/**
 * `label` is the accessible name and, unless `text` differs, the visible text.
 * `shape` is regular, small, chip or circle.
 */
export function Button({
  label,
  text = label,
  icon,
  iconProps,
  trailingIcon,
  variant = 'primary',
  shape = 'regular',
  disabled = false,
  isBusy = false,
  style,
  textStyle,
  numberOfLines,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border } = getColorNames(variant, disabled);
  const isSmall = shape === 'small' || shape === 'chip';
  return (
    <Touchable
      {...touchableProps}
      label={label}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon
          icon={icon}
          color={foreground}
          size={isSmall ? 20 : 22}
          {...iconProps}
        />
      )}
      {text !== '' && (
        <AppText
          variant={isSmall ? 'control' : 'strong'}
          color={foreground}
          numberOfLines={numberOfLines}
          style={[styles.text, textStyle]}
        >
          {text}
        </AppText>
      )}
      {trailingIcon && (
        <Icon icon={trailingIcon} color={foreground} size={18} />
      )}
    </Touchable>
  );
}

export function IconButton(buttonProps) {
  return <Button variant="text" shape="circle" text="" {...buttonProps} />;
}

export function Chip(buttonProps) {
  return (
    <Button variant="tonal" shape="chip" numberOfLines={1} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE.minimum,
    minHeight: TARGET_SIZE.minimum,
  },
  regular: {
    minHeight: TARGET_SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  small: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.field },
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
  circle: { borderRadius: RADIUS.round },
  bordered: { borderWidth: 1 },
  text: { flexShrink: 1, textAlign: 'center' },
});
