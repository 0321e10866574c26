/** The Identify hub: the photo scan and the offline tools. */
import type { ReactElement } from 'react';
import LinkCard from '../components/common/LinkCard';
import ScrollScreen from '../components/common/ScrollScreen';
import Section from '../components/common/Section';
import ScanPanel from '../components/identify/ScanPanel';
import type { ScreenProps } from '../navigation/types';

export default function IdentifyScreen({
  navigation,
}: ScreenProps<'Identify'>): ReactElement {
  return (
    <ScrollScreen>
      <ScanPanel />
      <Section title="Works with no signal">
        <LinkCard
          icon="paw"
          title="Print key"
          subtitle="Pick its shape, toes, claws and size"
          onPress={() => navigation.navigate('FootprintKey', {})}
        />
        <LinkCard
          icon="ruler"
          title="AR ruler"
          subtitle="Measure a print against a coin or a card"
          onPress={() => navigation.navigate('Ruler', {})}
        />
        <LinkCard
          icon="format-list-checks"
          title="Quick identify"
          subtitle="Saw the animal? Narrow it down by its traits"
          onPress={() => navigation.navigate('QuickIdentify')}
        />
        <LinkCard
          icon="view-grid-outline"
          title="Footprint gallery"
          subtitle="Browse drawings and photos of prints"
          onPress={() => navigation.navigate('FootprintGallery', {})}
        />
      </Section>
    </ScrollScreen>
  );
}
