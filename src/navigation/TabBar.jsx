import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useStyles } from '../context/ThemeContext';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { RADIUS, SPACING, TARGET_SIZE } from '../theme/metrics';

const TABS = {
  Compose: { icon: Mic, titleKey: 'compose.title' },
  Phrases: { icon: MessageSquareText, titleKey: 'phrases.title' },
  Decrypt: { icon: LockKeyholeOpen, titleKey: 'decrypt.title' },
  SettingsStack: { icon: SlidersHorizontal, titleKey: 'settings.title' },
};

// VoiceOver has no trait for the role "tab".
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Its height follows the font scale. With large text only the active tab has a label. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isVeryNarrow } = useBreakpoints();
  const isKeyboardVisible = useKeyboardVisible();

  function openTab(route, isActive) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isActive) {
      navigation.navigate(route.name);
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, titleKey } = TABS[route.name];
        const isActive = index === state.index;
        const color = isActive ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={t(titleKey)}
            aria-selected={isActive}
            onPress={() => openTab(route, isActive)}
            style={[styles.tab, !isVeryNarrow && styles.equalWidthTab]}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon icon={icon} color={color} size={24} />
            </View>
            {(isActive || !isVeryNarrow) && (
              <AppText variant="label" color={color} numberOfLines={1}>
                {t(titleKey)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: TARGET_SIZE.minimum,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.xs,
    },
    equalWidthTab: { flexBasis: 0 },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: TARGET_SIZE.control,
      height: 32,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    activePill: { backgroundColor: colors.primaryContainer },
  });
