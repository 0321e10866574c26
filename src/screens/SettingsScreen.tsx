/** Settings: labeled groups of rows on cards. */
import type { ReactElement } from 'react';
import ActionRow from '../components/common/ActionRow';
import ScrollScreen from '../components/common/ScrollScreen';
import Section from '../components/common/Section';
import AboutSection from '../components/settings/AboutSection';
import DisplaySection from '../components/settings/DisplaySection';
import RowGroup from '../components/settings/RowGroup';
import StorageSection from '../components/settings/StorageSection';
import { useSelectedLocation } from '../hooks/useSelectedLocation';
import type { ScreenProps } from '../navigation/types';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const location = useSelectedLocation();
  return (
    <ScrollScreen>
      <DisplaySection />
      <Section title="Your data">
        <RowGroup>
          <ActionRow
            icon="map-marker-outline"
            title="My place"
            subtitle={location?.name ?? 'Not set'}
            onPress={() => navigation.navigate('LocationPicker')}
          />
          <ActionRow
            icon="content-save-outline"
            title="Backup and export"
            subtitle="Back up, restore, CSV and GPX"
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
      </Section>
      <StorageSection />
      <AboutSection />
    </ScrollScreen>
  );
}
