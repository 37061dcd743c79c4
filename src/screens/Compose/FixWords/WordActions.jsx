import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, IconButton } from '../../../components/Button';
import { UserText } from '../../../components/UserText';
import {
  useInterimText,
  useRecognitionLocale,
} from '../../../context/StoresContext';
import { useStyles } from '../../../context/ThemeContext';
import { getScriptMarks } from '../../../domain/scriptMarks';
import { truncateStart } from '../../../domain/text';
import {
  toggleComma,
  toggleLineBreak,
  togglePeriod,
  deleteWords,
  toggleInitialCapital,
} from '../../../domain/wordEdits';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';
import { LevelBars } from '../LevelBars';

const MAX_INTERIM_LENGTH = 60;

const EDIT_BUTTONS = [
  {
    labelKey: 'fixWords.toggleCapital',
    icon: CaseSensitive,
    edit: toggleInitialCapital,
  },
  { labelKey: 'fixWords.addComma', markName: 'comma', edit: toggleComma },
  { labelKey: 'fixWords.addPeriod', markName: 'period', edit: togglePeriod },
  {
    labelKey: 'fixWords.addLineBreak',
    icon: CornerDownLeft,
    edit: toggleLineBreak,
  },
];

export function WordActions({
  text,
  selection,
  dictation,
  canSelectMore,
  selectMore,
  applyEdit,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isNarrow, isMinimumHeight } = useBreakpoints();
  const { isListening, toggleListening } = dictation;
  const marks = getScriptMarks({
    text: text.slice(0, selection?.end),
    word: selection ? text.slice(selection.start, selection.end) : '',
    locale: useRecognitionLocale(),
  });
  const SelectMoreButton = isNarrow ? IconButton : Chip;

  return (
    <View style={styles.actions}>
      {isListening ? (
        <ListeningBar />
      ) : (
        <View style={styles.row}>
          <SelectMoreButton
            label={t('fixWords.selectMore')}
            icon={isNarrow ? Plus : undefined}
            variant="outlined"
            disabled={!canSelectMore}
            onPress={selectMore}
            style={styles.wideButton}
          />
          {EDIT_BUTTONS.map(({ labelKey, icon, markName, edit }) => (
            <IconButton
              key={labelKey}
              ignoresDoubleTap
              icon={icon}
              text={marks[markName] ?? ''}
              label={t(labelKey)}
              variant="outlined"
              disabled={!selection}
              onPress={() => applyEdit(edit)}
              textStyle={TYPOGRAPHY.title}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Button
          label={t('common.delete')}
          text={isNarrow ? '' : undefined}
          icon={Trash2}
          variant="neutral"
          disabled={!selection || isListening}
          onPress={() => applyEdit(deleteWords)}
        />
        <Button
          label={t(isListening ? 'dictation.stop' : 'fixWords.sayAgain')}
          text={isMinimumHeight ? '' : undefined}
          icon={isListening ? Square : Mic}
          iconProps={{ isFilled: isListening }}
          variant={isListening ? 'danger' : 'primary'}
          disabled={!selection && !isListening}
          onPress={toggleListening}
          style={styles.wideButton}
        />
      </View>
    </View>
  );
}

function ListeningBar() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.listeningBar}>
      <InterimWords style={styles.interimWords} />
      <LevelBars />
    </View>
  );
}

function InterimWords({ style }) {
  const { t } = useTranslation();
  const text = truncateStart(useInterimText(), MAX_INTERIM_LENGTH);
  return (
    <UserText
      text={text || t('dictation.speakNow')}
      color="onSurfaceVariant"
      style={style}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    actions: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
    row: { flexDirection: 'row', gap: SPACING.sm },
    wideButton: { flex: 1, paddingHorizontal: SPACING.xs },
    listeningBar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: TARGET_SIZE.minimum,
      paddingHorizontal: SPACING.md,
      borderWidth: 2,
      borderColor: colors.error,
      borderRadius: RADIUS.field,
    },
    interimWords: { flex: 1 },
  });
