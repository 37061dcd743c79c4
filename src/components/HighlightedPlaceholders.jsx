import { Fragment, memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { splitAtPlaceholders } from '../domain/placeholders';

/** Content for a Text: `text` with each `**` drawn as its value or three dots. */
export function HighlightedPlaceholders({ text, values = [] }) {
  return splitAtPlaceholders(text).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <Placeholder value={values[index - 1]} />}
      {segment}
    </Fragment>
  ));
}

const Placeholder = memo(function Placeholder({ value }) {
  const styles = useStyles(createStyles);
  return (
    <Text style={styles.placeholder}>{`\u00A0${value || '•••'}\u00A0`}</Text>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    placeholder: {
      borderRadius: 6,
      fontWeight: '700',
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  });
