import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../theme/metrics';
import { Icon } from './Icon';

const RINGS = [
  { widthFactor: 2, maxScale: 1.16 },
  { widthFactor: 1, maxScale: 1.1 },
];

/** Two concentric rings around `children`. They grow with the animated `level`. */
export function Rings({ color = 'primary', ringWidth = 9, level, children }) {
  const { colors } = useTheme();
  return (
    <View style={{ margin: ringWidth * RINGS.length }}>
      {RINGS.map(({ widthFactor, maxScale }) => (
        <Animated.View
          key={widthFactor}
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            {
              margin: -ringWidth * widthFactor,
              backgroundColor: colors[color],
            },
            level && {
              transform: [
                {
                  scale: level.interpolate({
                    inputRange: [0, 1],
                    outputRange: [1, maxScale],
                  }),
                },
              ],
            },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

/** The illustration of empty states and dialogs. */
export function RingedIcon({ icon, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Rings color={color}>
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon icon={icon} color={color} size={40} />
      </View>
    </Rings>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.round, opacity: 0.12, pointerEvents: 'none' },
  disc: { padding: 26, borderRadius: RADIUS.round },
});
