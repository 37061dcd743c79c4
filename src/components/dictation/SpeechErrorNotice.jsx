import { useNavigation, useRoute } from '@react-navigation/native';
import Ear from 'lucide-react-native/icons/ear';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Notice } from '../Notice';

/** The error of `dictation`, a useDictation result, with its next step. */
export function SpeechErrorNotice({ dictation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const route = useRoute();
  const { errorCode, toggleListening, dismissError } = dictation;

  const retryAction = {
    label: t('dictation.tryAgain'),
    icon: Mic,
    onPress: toggleListening,
  };
  const noticePropsByCode = {
    'no-speech': { tone: 'warning', icon: Ear, action: retryAction },
    'recognition-failed': { icon: MicOff, action: retryAction },
    'language-unavailable': {
      tone: 'warning',
      icon: Languages,
      action: route.name !== 'SpeechLanguage' && {
        label: t('dictation.chooseLanguage'),
        onPress: () => navigation.navigate('SpeechLanguage'),
      },
    },
    'permission-denied': {
      icon: MicOff,
      action: {
        label: t('common.openSettings'),
        icon: SlidersHorizontal,
        onPress: () => device.openSettings(),
      },
    },
  };

  return (
    <Notice
      {...noticePropsByCode[errorCode]}
      title={t(`speechErrors.${errorCode}.title`)}
      body={t(`speechErrors.${errorCode}.body`)}
      onDismiss={dismissError}
    />
  );
}
