import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useKeys, useStores } from '../context/StoresContext';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { Chip, IconButton } from './Button';
import { LinkRow } from './ListRow';
import { OptionSheet } from './overlays/OptionSheet';

export function KeyChip({ keyId, isIconOnly = false, onPress }) {
  const { t } = useTranslation();
  const key = useKeys().find(({ id }) => id === keyId);
  const { isNarrow } = useBreakpoints();
  const isActive = keyId !== null;
  const keyLabel =
    key?.label ?? t(isActive ? 'keys.deletedLabel' : 'keys.none');
  const buttonProps = {
    label: t('keys.chip', { label: keyLabel }),
    icon: isActive ? LockKeyhole : KeyRound,
    variant: isActive ? 'tonal' : 'outlined',
    onPress,
  };
  return isIconOnly ? (
    <IconButton {...buttonProps} />
  ) : (
    <Chip {...buttonProps} trailingIcon={!isNarrow && ChevronDown} />
  );
}

export function KeySheet({ keyId, allowsNone = false, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, records } = useStore(useStores().keyStore);
  const options = records.map(key => ({
    value: key.id,
    title: key.label,
    icon: LockKeyhole,
  }));
  const noneOption = {
    value: null,
    title: t('keys.none'),
    subtitle: t('keys.noneHint'),
    icon: MessageSquareText,
  };

  // The sheet stays open behind the editor, so the new key can be chosen next.
  const openKeyEditor = () => navigation.navigate('KeyEditor');

  return (
    <OptionSheet
      {...sheetProps}
      title={t('keys.choose')}
      options={allowsNone ? [noneOption, ...options] : options}
      value={keyId}
    >
      {status === 'ready' && (
        <LinkRow icon={Plus} title={t('keys.add')} onPress={openKeyEditor} />
      )}
    </OptionSheet>
  );
}
