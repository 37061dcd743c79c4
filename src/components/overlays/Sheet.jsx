import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { RADIUS, SPACING } from '../../theme/metrics';
import { IconButton } from '../Button';
import { getMagicTapProps } from '../magicTap';
import { OverlayTitle } from './OverlayTitle';

/** Overlay content anchored to the bottom edge. */
export function Sheet({ title, headerAction, onClose, onMagicTap, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomPadding();
  return (
    <View
      {...getMagicTapProps(onMagicTap)}
      style={[styles.sheet, { paddingBottom }]}
    >
      <View style={styles.header}>
        <View style={styles.titleArea}>
          <OverlayTitle title={title} />
        </View>
        {headerAction}
        <IconButton
          label={t('common.close')}
          icon={X}
          variant="neutral"
          onPress={onClose}
        />
      </View>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 640,
      marginTop: 'auto',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    titleArea: { flex: 1, alignItems: 'flex-start' },
  });
