/** Links to Privacy and Credits, the origin of the written content, and the versions. */
import type { ReactElement } from 'react';
import { useCatalog } from '../../context/CatalogContext';
import { useConfig } from '../../context/DependencyContext';
import { formatCatalogVersion } from '../../domain/catalog/catalogVersion';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import ActionRow from '../common/ActionRow';
import Section from '../common/Section';
import RowGroup from './RowGroup';
import TextRow from './TextRow';

export default function AboutSection(): ReactElement {
  const navigation = useAppNavigation();
  const { appVersion } = useConfig();
  const catalog = useCatalog();
  return (
    <Section title="About">
      <RowGroup>
        <ActionRow
          icon="lock-outline"
          title="Privacy"
          subtitle="What leaves the phone, and to whom"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          icon="license"
          title="Credits and licences"
          onPress={() => navigation.navigate('Credits')}
        />
        <TextRow
          title="Who wrote the guide"
          detail="Descriptions, tips and articles are model-written: an AI wrote them, and they are not reviewed by a specialist. Check anything that your safety depends on."
        />
        <TextRow
          title="Versions"
          detail={`Pugmark ${appVersion} · Catalog ${formatCatalogVersion(
            catalog.version,
          )}`}
        />
      </RowGroup>
    </Section>
  );
}
