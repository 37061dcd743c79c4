import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONES } from '../theme/palettes';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';

/** What happened and what to do next. `action` is the next step's Button props. */
export function Notice({
  tone = 'error',
  icon = CircleAlert,
  title,
  body,
  action,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isVeryNarrow, isMinimumHeight } = useBreakpoints();
  const { background, foreground } = TONES[tone];
  useAnnouncement(`${title}\n${body}`);

  // With little height, the button precedes the body to stay in view.
  const bodyText = <AppText variant="secondary">{body}</AppText>;
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        {!isVeryNarrow && <Icon icon={icon} color={foreground} size={24} />}
        <View style={styles.texts}>
          <AppText
            variant="strong"
            color={foreground}
            style={onDismiss && styles.dismissibleTitle}
          >
            {title}
          </AppText>
          {!isMinimumHeight && bodyText}
        </View>
      </View>
      {action && <Button {...action} variant="outlined" shape="small" />}
      {isMinimumHeight && bodyText}
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon={X}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingStart: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  dismissibleTitle: { marginEnd: SPACING.xxl },
  dismissButton: { position: 'absolute', top: 0, end: 0 },
});
