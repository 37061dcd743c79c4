import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { UserText } from '../../components/UserText';
import { useStores } from '../../context/StoresContext';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';
import { SPACING, TARGET_SIZE } from '../../theme/metrics';

/** A replacement rule's row content, with its enabled switch. */
export function RuleSummary({ record: rule, onEdit }) {
  const { t } = useTranslation();
  const { replacementStore } = useStores();
  const { isVeryNarrow } = useBreakpoints();
  const showWriteFailure = useWriteFailureToast();
  const { id, spoken, enabled } = rule;
  const spokenText = t('replacements.youSay', { spoken });
  const replacementText = rule.replacement || t('replacements.nothing');
  const matchText = t(
    rule.wholeWord ? 'replacements.wholeWord' : 'replacements.insideWords',
  );

  return (
    <View style={[styles.container, !isVeryNarrow && styles.row]}>
      <Touchable
        label={[spokenText, replacementText, matchText].join(', ')}
        onPress={onEdit}
        style={[styles.summary, !isVeryNarrow && styles.rowSummary]}
      >
        <AppText variant="secondary" color="onSurfaceVariant">
          {spokenText}
        </AppText>
        <UserText text={replacementText} variant="strong" numberOfLines={3} />
        <AppText variant="secondary" color="onSurfaceVariant">
          {matchText}
        </AppText>
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={enabled}
        label={t('replacements.enabledSwitch', { spoken })}
        onPress={() =>
          replacementStore
            .saveRule({ id, enabled: !enabled })
            .catch(showWriteFailure)
        }
        style={styles.switch}
      >
        <Toggle isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  summary: { gap: 2, paddingVertical: SPACING.sm },
  rowSummary: { flex: 1 },
  switch: { justifyContent: 'center', minHeight: TARGET_SIZE.minimum },
});
