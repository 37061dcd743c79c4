import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ear from 'lucide-react-native/icons/ear';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Replace from 'lucide-react-native/icons/replace';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinkRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StorageErrorNotice } from '../../components/StorageErrorNotice';
import { useRecognitionLocale, useStores } from '../../context/StoresContext';
import { ENDINGS } from '../../domain/endings';
import { describeLocale } from '../../domain/localeDescription';
import { APPEARANCES } from '../../domain/settings';
import { SPACING } from '../../theme/metrics';
import { ChoiceSetting, SwitchSetting } from './SettingRows';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

/** Undefined until the records have loaded, so a failed read never shows zero. */
function useRecordCountText(store, translationKey) {
  const { t } = useTranslation();
  const { status, records } = useStore(store);
  return status === 'ready'
    ? t(translationKey, { count: records.length })
    : undefined;
}

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { replacementStore, keyStore } = useStores();
  const ruleCountText = useRecordCountText(
    replacementStore,
    'replacements.count',
  );
  const keyCountText = useRecordCountText(keyStore, 'keys.count');
  const { nativeName, regionName } = describeLocale(
    useRecognitionLocale(),
    i18n.language,
  );

  const endingOptions = ENDINGS.map(value => ({
    value,
    title: t(`endings.${value}.name`),
    ...(value === 'none'
      ? { icon: SendHorizontal }
      : { tileText: t(`endings.${value}.mark`) }),
  }));
  const appearanceOptions = APPEARANCES.map(value => ({
    value,
    title: t(`appearances.${value}`),
    icon: APPEARANCE_ICONS[value],
  }));

  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <StorageErrorNotice />
        <Section title={t('settings.dictationSection')}>
          <LinkRow
            icon={Languages}
            title={t('languages.title')}
            subtitle={regionName ? `${nativeName} (${regionName})` : nativeName}
            onPress={() => navigation.navigate('SpeechLanguage')}
          />
          <Divider />
          <SwitchSetting
            name="keepListening"
            icon={Ear}
            title={t('settings.keepListening')}
          />
          <Divider />
          <LinkRow
            icon={Replace}
            title={t('replacements.title')}
            subtitle={ruleCountText}
            onPress={() => navigation.navigate('Replacements')}
          />
        </Section>
        <Section title={t('settings.sendingSection')}>
          <ChoiceSetting
            name="defaultEnding"
            icon={CircleQuestionMark}
            title={t('settings.defaultEnding')}
            options={endingOptions}
          />
          <Divider />
          <SwitchSetting
            name="locationEnabled"
            icon={MapPin}
            title={t('settings.location')}
            subtitle={t('settings.locationHint')}
          />
          <Divider />
          <LinkRow
            icon={KeyRound}
            title={t('keys.title')}
            subtitle={keyCountText}
            onPress={() => navigation.navigate('Keys')}
          />
        </Section>
        <Section title={t('settings.appSection')}>
          <ChoiceSetting
            name="appearance"
            icon={SunMoon}
            title={t('settings.appearance')}
            options={appearanceOptions}
          />
          <Divider />
          <LinkRow
            icon={ShieldCheck}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  section: { gap: SPACING.sm },
});
