/** The usual gait of a species, with its diagram. */
import type { ReactElement } from 'react';
import { useGaitLayout } from '../../hooks/useDrawings';
import type { Gait } from '../../types/observation';
import AppText from '../common/AppText';
import Card from '../common/Card';
import GaitDiagram from './GaitDiagram';

interface GaitCardProps {
  gait: Gait;
}

export default function GaitCard({ gait }: GaitCardProps): ReactElement {
  const { data: layout } = useGaitLayout(gait);
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        Usual trail pattern: {gait}
      </AppText>
      <AppText variant="detail">{layout?.description}</AppText>
      <GaitDiagram gait={gait} />
    </Card>
  );
}
