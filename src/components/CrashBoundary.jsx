import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { EmptyState } from './EmptyState';

/** Restart remounts `children`. The stores live above it, so the draft survives. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        color="error"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{
          label: t('crash.restart'),
          icon: RefreshCw,
          onPress: onRestart,
        }}
      />
    </SafeAreaView>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
