import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardToolbar } from '../../components/CardToolbar';
import { Icon } from '../../components/Icon';
import { KeyChip, KeySheet } from '../../components/KeySelector';
import { SectionLabel } from '../../components/SectionLabel';
import { useTheme } from '../../context/ThemeContext';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { SPACING } from '../../theme/metrics';
import { DecryptError } from './DecryptError';
import { DecryptResult } from './DecryptResult';
import { useDecryption } from './useDecryption';

export function DecryptForm({ keys }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const { isVeryNarrow } = useBreakpoints();
  const decryption = useDecryption();
  const { input, errorCode, plaintexts } = decryption;
  const [chosenKeyId, setChosenKeyId] = useState(null);
  const [isKeySheetVisible, setIsKeySheetVisible] = useState(false);
  const scrollRef = useRef(null);
  const key = keys.find(({ id }) => id === chosenKeyId) ?? keys[0];
  const openKeySheet = () => setIsKeySheetVisible(true);

  function chooseKey(keyId) {
    setChosenKeyId(keyId);
    decryption.clearOutcome();
  }

  function decryptInput() {
    Keyboard.dismiss();
    decryption.decryptInput(key.id);
  }

  function scrollToOutcome({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({
      y: layout.y - SPACING.md,
      animated: !isMotionReduced,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card>
          <SectionLabel style={styles.label}>{t('decrypt.input')}</SectionLabel>
          <AppTextInput
            multiline
            variant="body"
            aria-label={t('decrypt.input')}
            placeholder={isVeryNarrow ? 'ENC1:…' : t('decrypt.placeholder')}
            value={input}
            onChangeText={decryption.changeInput}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
          <CardToolbar
            actions={[
              {
                label: t('decrypt.paste'),
                icon: ClipboardPaste,
                onPress: decryption.pasteInput,
              },
              {
                label: t('common.clear'),
                icon: Eraser,
                disabled: input === '',
                onPress: () => decryption.changeInput(''),
              },
            ]}
          />
        </Card>
        <View style={styles.chipRow}>
          <KeyChip keyId={key.id} onPress={openKeySheet} />
        </View>
        <Button
          label={t('decrypt.action')}
          icon={LockKeyholeOpen}
          disabled={input === ''}
          isBusy={decryption.isDecrypting}
          onPress={decryptInput}
        />
        {(errorCode !== null || plaintexts.length > 0) && (
          <View onLayout={scrollToOutcome} style={styles.outcome}>
            {errorCode && (
              <DecryptError errorCode={errorCode} onChooseKey={openKeySheet} />
            )}
            {plaintexts.map((plaintext, index) =>
              plaintext === null ? (
                <DecryptError
                  key={index}
                  errorCode="wrong-key"
                  onChooseKey={openKeySheet}
                />
              ) : (
                <DecryptResult
                  key={index}
                  plaintext={plaintext}
                  keyLabel={key.label}
                />
              ),
            )}
          </View>
        )}
        <View style={styles.footnote}>
          <Icon icon={ShieldCheck} color="onSurfaceVariant" size={18} />
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.footnoteText}
          >
            {t('decrypt.nothingSaved')}
          </AppText>
        </View>
      </ScrollView>
      <KeySheet
        isVisible={isKeySheetVisible}
        keyId={key.id}
        onChange={chooseKey}
        onClose={() => setIsKeySheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  input: {
    height: 96,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 0,
  },
  chipRow: { flexDirection: 'row' },
  outcome: { gap: SPACING.md },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
  },
  footnoteText: { flexShrink: 1 },
});
