/** Chooses the object that calibrates the ruler: a card, a coin or a custom length. */
import type { ReactElement } from 'react';
import { formatExactLength } from '../../domain/ruler/readings';
import {
  CARD_CORNERS_REFERENCE,
  CARD_EDGE_REFERENCE,
  COIN_REFERENCES,
  createCustomReference,
  DEFAULT_REFERENCE,
} from '../../domain/ruler/references';
import { useSetting } from '../../hooks/useSettings';
import type { RulerReference } from '../../types/ruler';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Section from '../common/Section';
import CustomLengthForm from './CustomLengthForm';

interface ReferenceSheetProps {
  isVisible: boolean;
  reference: RulerReference;
  onChange: (reference: RulerReference) => void;
  onClose: () => void;
}

export default function ReferenceSheet({
  isVisible,
  reference,
  onChange,
  onClose,
}: ReferenceSheetProps): ReactElement {
  const unitSystem = useSetting('unitSystem');

  function handleSelect(option: RulerReference): void {
    onChange(option);
    onClose();
  }

  function renderOption(option: RulerReference): ReactElement {
    const { id, name, lengthMm } = option;
    return (
      <Chip
        key={id}
        role="radio"
        label={
          option === DEFAULT_REFERENCE
            ? `${name}, ${formatExactLength(lengthMm, unitSystem)}`
            : name
        }
        isSelected={id === reference.id}
        onPress={() => handleSelect(option)}
      />
    );
  }

  return (
    <BottomSheet
      title="What’s beside the print?"
      isVisible={isVisible}
      onClose={onClose}
    >
      <Section title="Card">
        <ChipGroup role="radiogroup" aria-label="Card">
          {[CARD_CORNERS_REFERENCE, CARD_EDGE_REFERENCE].map(renderOption)}
        </ChipGroup>
        <AppText variant="detail" color="secondaryText">
          Any card of bank-card size. Marking its four corners corrects tilt and
          slope. Keep card numbers out of the photo.
        </AppText>
      </Section>
      <Section title="Coin">
        <ChipGroup role="radiogroup" aria-label="Coin">
          {COIN_REFERENCES.map(renderOption)}
        </ChipGroup>
      </Section>
      <Section title="Something else">
        <CustomLengthForm
          onSubmit={lengthMm => handleSelect(createCustomReference(lengthMm))}
        />
      </Section>
    </BottomSheet>
  );
}
