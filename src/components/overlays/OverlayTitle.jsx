import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { DURATION_MS } from '../../theme/metrics';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { AppText } from '../AppText';

/** Takes the screen reader's focus once the overlay has animated in. */
export function OverlayTitle({ title, style }) {
  const { device } = useServices();
  const { isVeryNarrow } = useBreakpoints();
  const titleRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(
      () => device.moveScreenReaderFocus(titleRef.current),
      DURATION_MS.transition,
    );
    return () => clearTimeout(timer);
  }, [device, title]);

  return (
    <View ref={titleRef} accessible role="heading" style={styles.heading}>
      <AppText variant={isVeryNarrow ? 'strong' : 'title'} style={style}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%' },
});
