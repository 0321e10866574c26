/** The buttons that export every entry as CSV or GPX. */
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/units/formatNumber';
import { useEntryExport } from '../../hooks/useEntryExport';
import { useJournalEntries } from '../../hooks/useJournalEntries';
import ActionRow from '../common/ActionRow';
import Card from '../common/Card';
import Section from '../common/Section';
import SensitiveCoordinatesSwitch from './SensitiveCoordinatesSwitch';

export default function ExportSection(): ReactElement {
  const entries = useJournalEntries();
  const entryExport = useEntryExport(entries);
  const withheldCount = entryExport.includesSensitiveCoordinates
    ? 0
    : entryExport.sensitiveCount;
  const waypointCount =
    entries.filter(entry => entry.lat !== null).length - withheldCount;
  return (
    <Section title="Export">
      <Card>
        <ActionRow
          icon="file-table-outline"
          title="Spreadsheet (CSV)"
          subtitle={`${formatCount(
            entries.length,
            'note',
          )}, in Darwin Core columns`}
          isDisabled={!entryExport.isReady || entries.length === 0}
          onPress={() => entryExport.startExport('csv')}
        />
        <ActionRow
          icon="map-marker-multiple-outline"
          title="Waypoints (GPX)"
          subtitle={`${formatCount(
            waypointCount,
            'position',
          )}, for a map app or GPS`}
          isDisabled={!entryExport.isReady || waypointCount === 0}
          onPress={() => entryExport.startExport('gpx')}
        />
        <SensitiveCoordinatesSwitch entryExport={entryExport} />
      </Card>
    </Section>
  );
}
