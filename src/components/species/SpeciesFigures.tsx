/** A species' size, weight, type, diet, family and group name. Unknown values are omitted. */
import type { ReactElement } from 'react';
import { DIET_LABELS, SPECIES_TYPE_LABELS } from '../../domain/labels';
import { formatSize, formatWeight } from '../../domain/species/formatFigures';
import { useSetting } from '../../hooks/useSettings';
import type { SpeciesProfile } from '../../types/speciesProfile';
import KeyFigurePanel, { type KeyFigure } from '../common/KeyFigurePanel';

interface SpeciesFiguresProps {
  species: SpeciesProfile;
}

function createTextFigure(
  label: string,
  text: string | null,
): KeyFigure | null {
  return text ? { label, value: text[0].toUpperCase() + text.slice(1) } : null;
}

export default function SpeciesFigures({
  species,
}: SpeciesFiguresProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const groupNameLabel = species.familyFields.includes('groupName')
    ? 'Family’s group name'
    : 'Group name';
  const figures = [
    formatSize(species, unitSystem),
    formatWeight(species, unitSystem),
    createTextFigure('Type', SPECIES_TYPE_LABELS[species.type]),
    createTextFigure('Diet', species.diet && DIET_LABELS[species.diet]),
    createTextFigure('Family', species.family),
    createTextFigure(groupNameLabel, species.groupName),
  ];
  return <KeyFigurePanel figures={figures.filter(figure => figure !== null)} />;
}
