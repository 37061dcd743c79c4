import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { SPACING, TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconButton } from './Button';
import { getMagicTapProps } from './magicTap';

/**
 * A header over content that stays clear of the keyboard. On regaining focus it
 * ignores the rest of a double tap, which could otherwise land on Send.
 */
export function Screen({
  title,
  hasBackButton = false,
  isHeaderHidden = false,
  headerAction,
  onMagicTap,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isVeryNarrow } = useBreakpoints();
  const isGuarded = useDoubleTapGuard(useIsFocused());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      {...getMagicTapProps(onMagicTap)}
      // Otherwise each pointerEvents change would reparent the native children.
      collapsable={false}
      style={[styles.screen, isGuarded && styles.inert]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {!isHeaderHidden && (
          <View style={styles.headerRow}>
            {hasBackButton ? (
              <IconButton
                label={t('common.back')}
                icon={ChevronLeft}
                iconProps={{ size: 28, color: 'onSurface' }}
                // The focus check keeps a double tap from leaving two screens.
                onPress={() => navigation.isFocused() && navigation.goBack()}
                style={styles.backButton}
              />
            ) : (
              <BrandMark />
            )}
            {!(isVeryNarrow && headerAction) && (
              <AppText
                role="heading"
                variant={isVeryNarrow ? 'strong' : 'title'}
                style={headerAction ? styles.shortTitle : styles.title}
              >
                {title}
              </AppText>
            )}
            {headerAction}
          </View>
        )}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    inert: { pointerEvents: 'none' },
    header: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderBottomWidth: 1,
    },
    headerRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.md,
      minHeight: TARGET_SIZE.minimum + SPACING.md,
      paddingHorizontal: SPACING.lg,
    },
    backButton: { marginHorizontal: -SPACING.md + 2 },
    title: { flex: 1 },
    shortTitle: { marginEnd: 'auto' },
  });
