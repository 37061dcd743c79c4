import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, IconButton } from '../../components/Button';
import { useDraft, useSetting, useStores } from '../../context/StoresContext';

export function LocationChip({ isIconOnly }) {
  const { t } = useTranslation();
  const { draftStore } = useStores();
  const isEnabled = useSetting('locationEnabled');
  const isOn = useDraft(draft => draft.attachLocation);
  const Control = isIconOnly ? IconButton : Chip;

  return (
    isEnabled && (
      <Control
        role="switch"
        aria-checked={isOn}
        label={t('location.chip')}
        icon={isOn ? MapPinCheck : MapPin}
        variant={isOn ? 'primary' : 'outlined'}
        onPress={() =>
          draftStore.dispatch({
            type: 'locationToggled',
            attachLocation: !isOn,
          })
        }
        style={styles.chip}
      />
    )
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0 },
});
