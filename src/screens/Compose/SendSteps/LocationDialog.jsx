import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LoadingState } from '../../../components/LoadingState';
import { Dialog } from '../../../components/overlays/Dialog';
import { OverlayTitle } from '../../../components/overlays/OverlayTitle';
import { RingedIcon } from '../../../components/Rings';
import { useServices } from '../../../context/ServicesContext';
import { useStores } from '../../../context/StoresContext';
import { useStyles } from '../../../context/ThemeContext';
import { buildMapLink, formatCoordinate } from '../../../domain/mapLink';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADIUS, SPACING } from '../../../theme/metrics';

export function LocationDialog({ location: { status, fix }, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { device } = useServices();
  const { sendSequence } = useStores();
  const { isShort } = useBreakpoints();
  const hasFailed = status !== 'locating' && status !== 'confirm';

  // After a visit to the system settings, the next step is to ask again.
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  function openSettings() {
    setHasOpenedSettings(true);
    device.openSettings();
  }
  function retryLocation() {
    setHasOpenedSettings(false);
    sendSequence.retryLocation();
  }

  const sendAction = {
    label: t('location.sendWith'),
    icon: MapPin,
    onPress: sendSequence.sendWithLocation,
  };
  const retryAction = {
    label: t('common.retry'),
    icon: RefreshCw,
    onPress: retryLocation,
  };
  const settingsAction = {
    label: t('common.openSettings'),
    icon: SlidersHorizontal,
    onPress: openSettings,
  };
  const mainActionByStatus = {
    locating: { ...sendAction, disabled: true },
    confirm: sendAction,
    denied: hasOpenedSettings ? retryAction : settingsAction,
    timeout: retryAction,
    unavailable: retryAction,
  };
  const actions = (
    <>
      <Button {...mainActionByStatus[status]} />
      <Button
        label={t('location.sendWithout')}
        variant="tonal"
        onPress={sendSequence.sendWithoutLocation}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );

  return (
    <Dialog actions={actions}>
      {!isShort && (
        <View style={styles.illustration}>
          <RingedIcon
            icon={hasFailed ? MapPinOff : MapPin}
            color={hasFailed ? 'warning' : 'primary'}
          />
        </View>
      )}
      <OverlayTitle
        title={t(`location.${status}.title`)}
        style={styles.centeredText}
      />
      <View style={styles.details}>
        {status === 'locating' && (
          <LoadingState text={t('location.locating.body')} />
        )}
        {fix && <FixDetails fix={fix} />}
        {hasFailed && (
          <AppText style={styles.centeredText}>
            {t(`location.${status}.body`)}
          </AppText>
        )}
      </View>
    </Dialog>
  );
}

function FixDetails({ fix }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <>
      <AppText variant="strong" style={styles.coordinates}>
        {`${formatCoordinate(fix.latitude)}, ${formatCoordinate(fix.longitude)}`}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('location.accuracy', { meters: Math.ceil(fix.accuracyM) })}
      </AppText>
      <AppText variant="secondary" color="onPrimaryContainer">
        {buildMapLink(fix)}
      </AppText>
    </>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    illustration: { alignItems: 'center' },
    centeredText: { textAlign: 'center' },
    // One height for every status keeps the buttons still when the fix arrives.
    details: {
      justifyContent: 'center',
      gap: SPACING.xs,
      minHeight: 128,
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    coordinates: { alignSelf: 'flex-start', writingDirection: 'ltr' },
  });
