import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { SPACING } from '../../theme/metrics';
import { Button } from '../Button';
import { InlineError } from '../InlineError';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Overlay } from '../overlays/Overlay';
import { Screen } from '../Screen';
import { useRecordEditor } from './useRecordEditor';

/** An editor screen around the fields in `children`; see useRecordEditor. */
export function RecordEditor({ children, ...editorOptions }) {
  const { t } = useTranslation();
  const { namespace, record } = editorOptions;
  const editor = useRecordEditor(editorOptions);
  const paddingBottom = useBottomPadding();
  const { isShort, isMinimumHeight } = useBreakpoints();
  const isCompact = useKeyboardVisible() || isShort;

  return (
    <Screen
      title={t(`${namespace}.${record ? 'editTitle' : 'newTitle'}`)}
      hasBackButton
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        {editor.status === 'failed' && (
          <InlineError text={t('storage.writeFailed')} isBoxed />
        )}
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>
          <Button
            label={t('common.save')}
            icon={!isMinimumHeight && Check}
            isBusy={editor.status === 'writing'}
            onPress={editor.requestSave}
            style={isCompact && styles.wideButton}
          />
          {record && (
            <Button
              label={t('common.delete')}
              text={isCompact ? '' : undefined}
              icon={Trash2}
              variant="dangerText"
              onPress={editor.requestDelete}
            />
          )}
        </View>
      </View>
      <Overlay isDialog onClose={editor.closeConfirmation}>
        {editor.confirmation && (
          <ConfirmDialog
            {...editor.confirmation}
            onCancel={editor.closeConfirmation}
          />
        )}
      </Overlay>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: SPACING.lg },
  buttons: { gap: SPACING.sm },
  compactButtons: { flexDirection: 'row-reverse' },
  wideButton: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
