import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/metrics';

const TOPIC_ICONS = {
  storage: Smartphone,
  speech: Mic,
  location: MapPin,
  encryption: LockKeyhole,
  independence: Info,
};

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} hasBackButton>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={64} />
          <AppText variant="title">{displayName}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('about.version', { version })}
          </AppText>
        </View>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Card key={topic} style={styles.card}>
            <View style={styles.header}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="strong" style={styles.heading}>
                {t(`about.${topic}.title`)}
              </AppText>
            </View>
            <AppText color="onSurfaceVariant">
              {t(`about.${topic}.body`)}
            </AppText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  card: { gap: SPACING.sm, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
