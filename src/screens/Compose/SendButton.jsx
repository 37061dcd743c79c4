import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { useDraft, useStores } from '../../context/StoresContext';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { TARGET_SIZE } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

// In points: the gutters with the three narrow buttons, the icon with the
// longest translation of "Send", and a mark after it.
const RESERVED_WIDTH = 200;
const VERB_WIDTH = 92;
const MARK_WIDTH = 18;

/** The default ending's button is wide and filled; the others show their mark. */
export const SendButton = memo(function SendButton({
  ending,
  isDefault,
  isBusy,
  disabled,
}) {
  const { t } = useTranslation();
  const { sendSequence } = useStores();
  const { isNarrow } = useBreakpoints();
  const { width, fontScale } = useWindowDimensions();
  const isEncrypted = useDraft(draft => draft.keyId !== null);

  const mark = ending === 'none' ? '' : t(`endings.${ending}.mark`);
  const labelWidth =
    (mark === '' ? VERB_WIDTH : VERB_WIDTH + MARK_WIDTH) * fontScale;
  const hasVerb = isDefault && labelWidth <= width - RESERVED_WIDTH;
  const hasIcon = isDefault || mark === '';
  const icon = isEncrypted ? LockKeyhole : SendHorizontal;
  const text = hasVerb ? `${t('endings.none.send')} ${mark}`.trim() : mark;

  function requestSend() {
    Keyboard.dismiss();
    sendSequence.requestSend(ending);
  }

  return (
    <Button
      label={t(`endings.${ending}.send`)}
      accessibilityHint={isEncrypted ? t('send.encryptedHint') : undefined}
      text={isBusy && !isDefault ? '' : text}
      icon={hasIcon ? icon : undefined}
      variant={isDefault ? 'primary' : 'tonal'}
      isBusy={isBusy}
      disabled={disabled}
      numberOfLines={1}
      onPress={requestSend}
      style={[
        styles.button,
        isNarrow && styles.narrowButton,
        isDefault && styles.defaultButton,
      ]}
      textStyle={!hasVerb && TYPOGRAPHY.title}
    />
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET_SIZE.send,
    minHeight: TARGET_SIZE.send,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  narrowButton: { minWidth: TARGET_SIZE.minimum },
  defaultButton: { flex: 1 },
});
