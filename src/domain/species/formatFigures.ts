/** Size and weight as text that says what kind of figure each one is. */
import type { UnitSystem } from '../../types/settings';
import type {
  FigureKind,
  SizeMeasure,
  SourceId,
  SpeciesProfile,
} from '../../types/speciesProfile';
import {
  formatMeasurement,
  formatMeasurementRange,
  type Quantity,
} from '../units/formatMeasurement';

export type SizeFields = Pick<
  SpeciesProfile,
  'sizeMinCm' | 'sizeMaxCm' | 'sizeKind' | 'sizeSource' | 'sizeMeasure'
>;
type WeightFields = Pick<
  SpeciesProfile,
  'weightMinKg' | 'weightMaxKg' | 'weightKind' | 'weightSource'
>;

export interface Figure {
  min: number | null;
  max: number | null;
  kind: FigureKind | null;
  source: SourceId | null;
}

export interface FormattedFigure {
  /** What is measured, such as "Head and body". */
  label: string;
  /** Such as "45–90 cm", "about 63 cm" or "up to 425 cm". */
  value: string;
  /** True for a figure with no cited source, which must be shown as "approximate". */
  isApproximate: boolean;
}

const SIZE_MEASURE_LABELS: Record<SizeMeasure, string> = {
  headBody: 'Head and body',
  total: 'Total length',
  shell: 'Shell size',
  wingspan: 'Wingspan',
  snoutVent: 'Snout to vent',
  height: 'Standing height',
  body: 'Body size',
};

export function getSizeFigure(species: SizeFields): Figure {
  return {
    min: species.sizeMinCm,
    max: species.sizeMaxCm,
    kind: species.sizeKind,
    source: species.sizeSource,
  };
}

export function getWeightFigure(species: WeightFields): Figure {
  return {
    min: species.weightMinKg,
    max: species.weightMaxKg,
    kind: species.weightKind,
    source: species.weightSource,
  };
}

function formatFigure(
  label: string,
  { min, max, kind, source }: Figure,
  quantity: Quantity,
  unitSystem: UnitSystem,
): FormattedFigure | null {
  if (max === null) {
    return null;
  }
  const qualifier = kind === 'mean' ? 'about' : 'up to';
  const value =
    kind === 'range' && min !== null
      ? formatMeasurementRange(min, max, quantity, unitSystem)
      : `${qualifier} ${formatMeasurement(max, quantity, unitSystem)}`;
  return { label, value, isApproximate: source === 'model-written' };
}

export function formatSize(
  species: SizeFields,
  unitSystem: UnitSystem,
): FormattedFigure | null {
  if (species.sizeMeasure === null) {
    return null;
  }
  const label = SIZE_MEASURE_LABELS[species.sizeMeasure];
  return formatFigure(
    label,
    getSizeFigure(species),
    'bodyLengthCm',
    unitSystem,
  );
}

export function formatWeight(
  species: WeightFields,
  unitSystem: UnitSystem,
): FormattedFigure | null {
  return formatFigure(
    'Weight',
    getWeightFigure(species),
    'weightKg',
    unitSystem,
  );
}
