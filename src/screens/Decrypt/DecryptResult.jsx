import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { UserText } from '../../components/UserText';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import {
  MAX_DECRYPT_INPUT_LENGTH,
  MAX_DECRYPT_MESSAGE_COUNT,
} from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/metrics';

export function DecryptResult({ plaintext, keyLabel }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { toastStore } = useStores();
  const heading = t('decrypt.resultLabel', { label: keyLabel });
  // The plaintext is not announced, because others might hear it.
  useAnnouncement(heading);

  function copyPlaintext() {
    clipboard.setText(plaintext);
    toastStore.showToast(t('decrypt.copied'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon icon={CircleCheck} color="success" size={18} />
        <SectionLabel color="success" style={styles.heading}>
          {heading}
        </SectionLabel>
      </View>
      <UserText text={plaintext} variant="message" selectable />
      <Button
        label={t('decrypt.copy')}
        icon={Copy}
        variant="tonal"
        onPress={copyPlaintext}
      />
    </Card>
  );
}

export function DecryptError({ errorCode, onChooseKey }) {
  const { t } = useTranslation();
  const isKeyError = errorCode === 'wrong-key' || errorCode === 'key-unusable';
  return (
    <Notice
      title={t(`decryptErrors.${errorCode}.title`)}
      body={t(`decryptErrors.${errorCode}.body`, {
        maxLength: MAX_DECRYPT_INPUT_LENGTH,
        maxCount: MAX_DECRYPT_MESSAGE_COUNT,
      })}
      action={
        isKeyError && {
          label: t('keys.choose'),
          icon: KeyRound,
          onPress: onChooseKey,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
});
