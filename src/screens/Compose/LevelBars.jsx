import { Animated, StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { useVolumeLevel } from '../../hooks/useVolumeLevel';

const BAR_HEIGHTS = [8, 13, 19, 11, 21, 15, 9, 17, 12, 7];

export function LevelBars() {
  const styles = useStyles(createStyles);
  const scaleY = useVolumeLevel(true).interpolate({
    inputRange: [0, 1],
    outputRange: [0.4, 1.4],
  });
  return (
    <Animated.View style={[styles.bars, { transform: [{ scaleY }] }]}>
      {BAR_HEIGHTS.map(height => (
        <View key={height} style={[styles.bar, { height }]} />
      ))}
    </Animated.View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    bar: { width: 3, borderRadius: 2, backgroundColor: colors.error },
  });
