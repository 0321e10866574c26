/** The usual gait of a species, with its diagram. */
import type { ReactElement } from 'react';
import { useGaitLayout } from '../../hooks/useDrawings';
import type { Gait } from '../../types/observation';
import AppText from '../common/AppText';
import Card from '../common/Card';
import BipedGaitDiagram from './BipedGaitDiagram';
import GaitDiagram from './GaitDiagram';

interface GaitCardProps {
  gait: Gait;
  formKey: string;
  isBiped: boolean;
}

const BIPED_HOP_TEXT = 'Both feet land together, leaving side-by-side pairs.';
const BIPED_WALK_TEXT = 'Left and right prints alternate, evenly spaced.';

export default function GaitCard({
  gait,
  formKey,
  isBiped,
}: GaitCardProps): ReactElement {
  const { data: layout } = useGaitLayout(gait);
  const isHopping = gait === 'hop';
  const bipedText = isHopping ? BIPED_HOP_TEXT : BIPED_WALK_TEXT;
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        Usual trail pattern: {gait}
      </AppText>
      <AppText variant="detail">
        {isBiped ? bipedText : layout?.description}
      </AppText>
      {isBiped ? (
        <BipedGaitDiagram formKey={formKey} isHopping={isHopping} />
      ) : (
        <GaitDiagram gait={gait} />
      )}
    </Card>
  );
}
