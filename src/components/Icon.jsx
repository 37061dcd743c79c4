import { useLocale } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const DIRECTIONAL_ICONS = [
  ChevronLeft,
  ChevronRight,
  CornerDownLeft,
  Delete,
  Redo2,
  SendHorizontal,
  Undo2,
];

/** `icon` is a Lucide component and `color` a key of the palette. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color,
  size = 22,
  isFilled = false,
}) {
  const { colors, iconScale } = useTheme();
  const isMirrored =
    useLocale().direction === 'rtl' && DIRECTIONAL_ICONS.includes(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size * iconScale}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
