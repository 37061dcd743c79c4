import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Dialog } from './Dialog';
import { OverlayTitle } from './OverlayTitle';

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  icon = Trash2,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { isVeryShort } = useBreakpoints();
  const actions = (
    <View style={styles.buttons}>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant="danger"
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );

  return (
    <Dialog actions={actions}>
      {!isVeryShort && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone="error" size={52} />
        </View>
      )}
      <OverlayTitle title={title} />
      <AppText color="onSurfaceVariant">{body}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
