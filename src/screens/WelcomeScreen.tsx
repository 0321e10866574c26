/** The first-run screen. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Emblem from '../components/common/Emblem';
import Notice from '../components/common/Notice';
import ScrollScreen from '../components/common/ScrollScreen';
import { useUpdateSettings } from '../hooks/useSettings';
import { SPACING } from '../theme/metrics';

export default function WelcomeScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollScreen
        footer={
          <Button
            label="Start exploring"
            onPress={() => updateSettings({ hasCompletedOnboarding: true })}
          />
        }
      >
        <View style={styles.brand}>
          <Emblem size={148} />
          <AppText
            role="heading"
            variant="title"
            color="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            Pugmark
          </AppText>
          <AppText
            variant="label"
            color="highlight"
            isCentered
            style={styles.tagline}
          >
            Find. Measure. Know.
          </AppText>
        </View>
        <Notice
          icon="signal-off"
          title="Works with no signal"
          message="Animals, tracks, the ruler, parks and guides are all on this phone. Photo scans, forecasts, sounds and videos need a connection."
        />
        <Notice
          icon="lock-outline"
          title="Private, with no account"
          message="Your notes live only on this phone, so back them up from the Journal. A photo is sent only when you scan it, and is not kept."
        />
        <Notice
          icon="binoculars"
          title="Keep your distance"
          message="Never follow the fresh tracks of a dangerous animal, and don’t rely on an app to tell you that one is safe."
        />
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.section,
  },
  name: { fontSize: 38, lineHeight: 46 },
  tagline: { fontSize: 14, letterSpacing: 2 },
});
