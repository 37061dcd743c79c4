import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** A pressable row: a tile with `icon` or `tileText`, the texts, `accessory`. */
export function ListRow({
  icon,
  tileText,
  tone,
  title,
  subtitle,
  accessory,
  style,
  ...touchableProps
}) {
  const { isVeryNarrow } = useBreakpoints();
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {!isVeryNarrow && <IconTile icon={icon} text={tileText} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="strong" color={tone} style={styles.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

export function LinkRow(rowProps) {
  return (
    <ListRow
      {...rowProps}
      accessory={<Icon icon={ChevronRight} color="onSurfaceVariant" />}
    />
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessory={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={
        isSelected && <Icon icon={CircleCheck} color="primary" size={28} />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
