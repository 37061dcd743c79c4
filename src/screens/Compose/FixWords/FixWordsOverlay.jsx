import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { SpeechErrorNotice } from '../../../components/dictation/SpeechErrorNotice';
import { Divider } from '../../../components/Divider';
import { Overlay } from '../../../components/overlays/Overlay';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDraft, useStores } from '../../../context/StoresContext';
import { canRedo, canUndo } from '../../../domain/draft/draftReducer';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme/metrics';
import { useWordSelection } from './useWordSelection';
import { WordActions } from './WordActions';
import { WordList } from './WordList';

const MAX_ERROR_HEIGHT_RATIO = 0.35;

export function FixWordsOverlay({ isVisible, onClose }) {
  const { dictationStore } = useStores();

  function closeSheet() {
    dictationStore.interruptDictation();
    onClose();
  }

  return (
    <Overlay onClose={closeSheet}>
      {isVisible && <FixWordsSheet onClose={closeSheet} />}
    </Overlay>
  );
}

function FixWordsSheet({ onClose }) {
  const { t } = useTranslation();
  const { isVeryShort } = useBreakpoints();
  const { height } = useWindowDimensions();
  const isUndoEnabled = useDraft(canUndo);
  const isRedoEnabled = useDraft(canRedo);
  const wordSelection = useWordSelection();
  const { text, words, selection, selectWord, dictation, undoEdit, redoEdit } =
    wordSelection;

  const historyButtons = (
    <>
      {isRedoEnabled && (
        <IconButton
          label={t('compose.redo')}
          icon={Redo2}
          variant="tonal"
          onPress={redoEdit}
        />
      )}
      <IconButton
        label={t('compose.undo')}
        icon={Undo2}
        variant="outlined"
        disabled={!isUndoEnabled}
        onPress={undoEdit}
      />
    </>
  );
  return (
    <Sheet
      title={t('fixWords.title')}
      headerAction={historyButtons}
      onClose={onClose}
      onMagicTap={selection ? dictation.toggleListening : undefined}
    >
      {dictation.errorCode && (
        <ScrollView
          style={[
            styles.errorArea,
            { maxHeight: height * MAX_ERROR_HEIGHT_RATIO },
          ]}
          contentContainerStyle={styles.inset}
        >
          <SpeechErrorNotice dictation={dictation} />
        </ScrollView>
      )}
      {!dictation.errorCode && !isVeryShort && (
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          style={styles.inset}
        >
          {t(words.length > 0 ? 'fixWords.hint' : 'fixWords.emptyHint')}
        </AppText>
      )}
      <WordList
        text={text}
        words={words}
        selection={selection}
        onSelect={selectWord}
      />
      <Divider />
      <WordActions {...wordSelection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg },
  errorArea: { flexGrow: 0, flexShrink: 0 },
});
