import { useLocale } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button } from '../Button';

const BUTTON_WIDTH = 88;

/** Reveals Edit and Delete behind `children` on a swipe toward the start edge. */
export function SwipeActions({ onEdit, onDelete, children }) {
  const swipeableRef = useRef(null);
  // The buttons mount only during a swipe, which halves the cost of a row and
  // keeps them from the screen reader while they are covered.
  const [isRevealed, setIsRevealed] = useState(false);
  const renderPropName =
    useLocale().direction === 'rtl'
      ? 'renderLeftActions'
      : 'renderRightActions';

  const closeBefore = action => () => {
    swipeableRef.current.close();
    action();
  };
  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && (
        <ActionButtons
          onEdit={closeBefore(onEdit)}
          onDelete={closeBefore(onDelete)}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      {...{ [renderPropName]: renderActions }}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function ActionButtons({ onEdit, onDelete }) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useBreakpoints();
  const buttonProps = {
    shape: 'small',
    text: isVeryNarrow ? '' : undefined,
    iconProps: { size: 24 },
    style: styles.button,
  };
  return (
    <>
      <Button
        {...buttonProps}
        label={t('common.edit')}
        icon={Pencil}
        variant="tonal"
        onPress={onEdit}
      />
      <Button
        {...buttonProps}
        label={t('common.delete')}
        icon={Trash2}
        variant="danger"
        onPress={onDelete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    width: 2 * (BUTTON_WIDTH + SPACING.sm),
    paddingStart: SPACING.sm,
  },
  button: {
    flex: 1,
    flexDirection: 'column',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
