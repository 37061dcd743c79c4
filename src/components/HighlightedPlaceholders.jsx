import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { splitAtPlaceholders } from '../domain/placeholders';

/** Content for a Text: `text` with each `**` drawn as its value or three dots. */
export function HighlightedPlaceholders({ text, values = [] }) {
  const styles = useStyles(createStyles);
  return splitAtPlaceholders(text).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && (
        <Text
          style={styles.placeholder}
        >{`\u00A0${values[index - 1] || '•••'}\u00A0`}</Text>
      )}
      {segment}
    </Fragment>
  ));
}

const createStyles = colors =>
  StyleSheet.create({
    placeholder: {
      borderRadius: 6,
      fontWeight: '700',
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  });
