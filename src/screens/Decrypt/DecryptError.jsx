import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import {
  MAX_DECRYPT_INPUT_LENGTH,
  MAX_DECRYPT_MESSAGE_COUNT,
} from '../../domain/limits';

export function DecryptError({ errorCode, onChooseKey }) {
  const { t } = useTranslation();
  const isKeyError = errorCode === 'wrong-key' || errorCode === 'key-unusable';
  return (
    <Notice
      title={t(`decryptErrors.${errorCode}.title`)}
      body={t(`decryptErrors.${errorCode}.body`, {
        maxLength: MAX_DECRYPT_INPUT_LENGTH,
        maxCount: MAX_DECRYPT_MESSAGE_COUNT,
      })}
      action={
        isKeyError && {
          label: t('keys.choose'),
          icon: KeyRound,
          onPress: onChooseKey,
        }
      }
    />
  );
}
