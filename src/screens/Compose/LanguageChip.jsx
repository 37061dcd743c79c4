import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Button';
import { useRecognitionLocale } from '../../context/StoresContext';
import { describeLocale } from '../../domain/localeDescription';

export function LanguageChip() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { nativeName } = describeLocale(useRecognitionLocale(), i18n.language);
  return (
    <Chip
      label={`${t('languages.title')}, ${nativeName}`}
      text={nativeName}
      icon={Languages}
      trailingIcon={ChevronDown}
      onPress={() => navigation.navigate('SpeechLanguage')}
    />
  );
}
