import { useLocale } from '@react-navigation/native';
import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getTextDirection } from '../domain/text';
import { TYPOGRAPHY } from '../theme/typography';

// Unlike Text, TextInput does not mirror textAlign in a right-to-left layout.
const DIRECTION_STYLES = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
};

/** A themed input that takes its direction from its content. */
export function AppTextInput({ variant, style, ...inputProps }) {
  const { colors } = useTheme();
  const layoutDirection = useLocale().direction;
  const { value, multiline } = inputProps;
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      textAlignVertical={multiline ? 'top' : 'center'}
      autoComplete="off"
      {...inputProps}
      style={[
        { fontSize, color: colors.onSurface },
        // On iOS a line height pushes single-line text off center.
        multiline && { lineHeight },
        DIRECTION_STYLES[getTextDirection(value) ?? layoutDirection],
        style,
      ]}
    />
  );
}
