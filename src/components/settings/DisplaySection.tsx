/** The unit and theme controls of Settings. */
import type { ReactElement } from 'react';
import { useSettings } from '../../hooks/useSettings';
import Section from '../common/Section';
import SegmentedControl from '../common/SegmentedControl';
import RowGroup from './RowGroup';
import TextRow from './TextRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'daylight', label: 'Daylight' },
] as const;

export default function DisplaySection(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <Section title="Display">
      <RowGroup>
        <TextRow title="Units">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={settings.unitSystem}
            onChange={unitSystem => updateSettings({ unitSystem })}
          />
        </TextRow>
        <TextRow title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.themeName}
            onChange={themeName => updateSettings({ themeName })}
          />
        </TextRow>
      </RowGroup>
    </Section>
  );
}
