import { Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TYPOGRAPHY } from '../theme/typography';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the palette. */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
