import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useDraft, useSetting, useStores } from '../../context/StoresContext';
import { findTextError } from '../../domain/draft/sendTransitions';
import { ENDINGS } from '../../domain/endings';
import { SPACING } from '../../theme/metrics';
import { SendButton } from './SendButton';
import { useSendBlockers } from './useSendBlockers';

/** Returns the translated reason why the draft cannot be sent, or null. */
function useBlockReason() {
  const { t } = useTranslation();
  const { isMessengerMissing, isKeyUnusable } = useSendBlockers();
  const isListening = useDraft(draft => draft.status === 'listening');
  const textError = useDraft(useShallow(findTextError));

  if (isListening) {
    return t('send.stopListeningFirst');
  }
  if (isMessengerMissing) {
    return t('messenger.stillMissing');
  }
  if (isKeyUnusable) {
    return t('send.chooseKeyFirst');
  }
  return (
    textError && t(`draftErrors.${textError.code}`, { count: textError.count })
  );
}

export function SendRow() {
  const { toastStore } = useStores();
  const defaultEnding = useSetting('defaultEnding');
  const sendingEnding = useDraft(draft =>
    draft.status === 'sending' ? draft.ending : null,
  );
  const blockReason = useBlockReason();
  const isBlocked = blockReason !== null;

  function explainBlock() {
    Keyboard.dismiss();
    toastStore.showToast(blockReason, 'error');
  }

  return (
    <View style={styles.row}>
      {ENDINGS.map(ending => (
        <SendButton
          key={ending}
          ending={ending}
          isDefault={ending === defaultEnding}
          isBusy={ending === sendingEnding}
          disabled={
            isBlocked || (sendingEnding !== null && ending !== sendingEnding)
          }
        />
      ))}
      {isBlocked && (
        // Disabled buttons ignore taps, so this layer answers them with the reason.
        <Pressable
          testID="blocked-send-row"
          aria-hidden
          tabIndex={-1}
          onPress={explainBlock}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
