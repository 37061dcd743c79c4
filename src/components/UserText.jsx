import { useLocale } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getTextDirection } from '../domain/text';
import { AppText } from './AppText';

/**
 * Text that the user wrote, directed by its content rather than by the
 * interface language. `children`, if given, is a styled rendering of `text`.
 */
export function UserText({ text, children = text, style, ...textProps }) {
  const layoutDirection = useLocale().direction;
  const writingDirection = getTextDirection(text) ?? layoutDirection;
  return (
    <AppText
      {...textProps}
      style={[
        { writingDirection },
        writingDirection !== layoutDirection && styles.alignEnd,
        style,
      ]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // React Native mirrors textAlign in a right-to-left layout.
  alignEnd: { textAlign: 'right' },
});
