import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { LayoutAnimation } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { DURATION_MS } from '../theme/metrics';

/** Animates the focused screen's layout when the records of `store` change. */
export function useListAnimation(store) {
  const navigation = useNavigation();
  const { isMotionReduced } = useTheme();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const isListChange =
          previousState.status === 'ready' &&
          state.records !== previousState.records;
        if (isListChange && navigation.isFocused() && !isMotionReduced) {
          LayoutAnimation.configureNext(
            LayoutAnimation.create(
              DURATION_MS.transition,
              'easeInEaseOut',
              'opacity',
            ),
          );
        }
      }),
    [store, navigation, isMotionReduced],
  );
}
