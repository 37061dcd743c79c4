import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { RadioRow } from '../../components/ListRow';
import { useRecognitionLocale, useStores } from '../../context/StoresContext';
import { useStyles } from '../../context/ThemeContext';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';
import { RADIUS } from '../../theme/metrics';

/** One locale. The rows of a section together draw one card. */
export const LocaleRow = memo(function LocaleRow({ option, isFirst, isLast }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { settingsStore } = useStores();
  const showWriteFailure = useWriteFailureToast();
  const { tag, languageCode, nativeName, languageName, regionName } = option;
  const isSelected = useRecognitionLocale() === tag;
  const details = [languageName !== nativeName && languageName, regionName];

  function chooseLocale() {
    settingsStore
      .chooseRecognitionLocale(tag)
      .then(
        () => navigation.isFocused() && navigation.goBack(),
        showWriteFailure,
      );
  }

  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Divider />}
      <RadioRow
        tileText={languageCode.toUpperCase()}
        title={nativeName}
        subtitle={details.filter(Boolean).join(' · ')}
        isSelected={isSelected}
        onPress={chooseLocale}
      />
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    row: {
      borderStartWidth: 1,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
