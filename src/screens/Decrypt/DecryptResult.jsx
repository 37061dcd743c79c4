import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { UserText } from '../../components/UserText';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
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

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
});
