import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONES } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A decorative tinted square holding `icon` or a short `text`. */
export function IconTile({ icon, text, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          minWidth: size,
          minHeight: size,
          backgroundColor: colors[background],
        },
      ]}
    >
      {icon ? (
        <Icon icon={icon} color={foreground} size={size * 0.55} />
      ) : (
        <AppText
          variant={text.length === 1 ? 'title' : 'control'}
          color={foreground}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
});
