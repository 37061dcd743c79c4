import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { KeyChip, KeySheet } from '../../components/KeySelector';
import { Screen } from '../../components/Screen';
import { useDraft, useStores } from '../../context/StoresContext';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { SPACING } from '../../theme/metrics';
import { ComposeNotices } from './ComposeNotices';
import { FixWordsOverlay } from './FixWords/FixWordsOverlay';
import { LanguageChip } from './LanguageChip';
import { LocationChip } from './LocationChip';
import { MessageCard } from './MessageCard';
import { MicrophoneRow } from './MicrophoneRow';
import { SendRow } from './SendRow';
import { SendOverlay } from './SendSteps/SendOverlay';
import { useDictationScroll } from './useDictationScroll';
import { useDraftDictation } from './useDraftDictation';

export default function ComposeScreen() {
  const { draftStore, dictationStore } = useStores();
  const keyId = useDraft(draft => draft.keyId);
  const dictation = useDraftDictation();
  const scrollRef = useDictationScroll(dictation);
  const isKeyboardVisible = useKeyboardVisible();
  const { isShort, isVeryShort, isVeryNarrow } = useBreakpoints();
  const [sheetName, setSheetName] = useState(null);

  function openSheet(name) {
    dictationStore.interruptDictation();
    setSheetName(name);
  }
  const closeSheet = () => setSheetName(null);

  const isTextOnly = isKeyboardVisible && isShort;
  const areNoticesVisible =
    !isKeyboardVisible && !(isShort && dictation.isListening);
  // Without room for their own row, the chips become icons beside the microphone.
  const areChipsInline = isKeyboardVisible || isVeryShort || isVeryNarrow;
  const keyChip = (
    <KeyChip
      keyId={keyId}
      isIconOnly={areChipsInline}
      onPress={() => openSheet('key')}
    />
  );
  const locationChip = <LocationChip isIconOnly={areChipsInline} />;

  return (
    <Screen
      title={displayName}
      headerAction={<LanguageChip />}
      isHeaderHidden={isTextOnly}
      onMagicTap={dictation.toggleListening}
    >
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {areNoticesVisible && (
          <ComposeNotices
            dictation={dictation}
            onChooseKey={() => openSheet('key')}
          />
        )}
        <MessageCard
          isListening={dictation.isListening}
          hasToolbar={!isTextOnly}
          onFixWords={() => openSheet('fixWords')}
        />
      </ScrollView>
      <View style={styles.controls}>
        {!areChipsInline && (
          <View style={styles.chips}>
            {keyChip}
            {locationChip}
          </View>
        )}
        <MicrophoneRow
          dictation={dictation}
          isCompact={isShort || areChipsInline}
          leadingControl={areChipsInline && keyChip}
          trailingControl={areChipsInline && locationChip}
        />
        <SendRow />
      </View>
      <KeySheet
        allowsNone
        isVisible={sheetName === 'key'}
        keyId={keyId}
        onChange={id => draftStore.dispatch({ type: 'keySelected', keyId: id })}
        onClose={closeSheet}
      />
      <FixWordsOverlay
        isVisible={sheetName === 'fixWords'}
        onClose={closeSheet}
      />
      <SendOverlay />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  chips: { flexDirection: 'row', gap: SPACING.sm },
});
