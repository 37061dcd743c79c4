import Replace from 'lucide-react-native/icons/replace';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useDraft } from '../../context/StoresContext';
import { useStyles } from '../../context/ThemeContext';
import { truncateEnd } from '../../domain/text';
import { RADIUS, SPACING } from '../../theme/metrics';

const MAX_PREVIEW_LENGTH = 40;
// The directional marks keep each pair in the interface's reading order.
const ARROWS = { ltr: ' \u200E→\u200E ', rtl: ' \u200F←\u200F ' };

export function AppliedReplacements({ style }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const rules = useDraft(useShallow(draft => draft.appliedRules));
  if (rules.length === 0) {
    return null;
  }
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Replace} color="onSurface" size={18} />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {t('compose.replaced')}{' '}
        {rules.map((rule, index) => (
          <Fragment key={rule.id}>
            {index > 0 && ' · '}
            {rule.spoken + ARROWS[i18n.dir()]}
            <AppText variant="control">
              {truncateEnd(rule.replacement, MAX_PREVIEW_LENGTH) ||
                t('replacements.nothing')}
            </AppText>
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    text: { flex: 1 },
  });
