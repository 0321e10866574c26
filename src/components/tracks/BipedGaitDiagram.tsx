/** The trail of a bird, drawn with its own footprint: alternating, or in pairs. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FootprintDrawing from './FootprintDrawing';

interface BipedGaitDiagramProps {
  formKey: string;
  isHopping: boolean;
}

type Side = 'left' | 'right';

const FOOTPRINT_SIZE = 36;

/** The feet that land at each successive position along the trail. */
const WALK_SEQUENCE: Side[][] = [
  ['right'],
  ['left'],
  ['right'],
  ['left'],
  ['right'],
];
const HOP_SEQUENCE: Side[][] = Array(3).fill(['left', 'right']);

/** Decorative: the text beside it describes the pattern. */
export default function BipedGaitDiagram({
  formKey,
  isHopping,
}: BipedGaitDiagramProps): ReactElement {
  const sequence = isHopping ? HOP_SEQUENCE : WALK_SEQUENCE;
  return (
    <View style={styles.trail}>
      {sequence.map((sides, positionIndex) => (
        <View key={positionIndex} style={styles.position}>
          {sides.map(side => (
            <View key={side} style={styles[side]}>
              <FootprintDrawing
                isDecorative
                formKey={formKey}
                foot="hind"
                width={FOOTPRINT_SIZE}
                height={FOOTPRINT_SIZE}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    maxWidth: 480,
  },
  position: { width: FOOTPRINT_SIZE, height: 60 },
  left: {
    position: 'absolute',
    top: 0,
    transform: [{ rotate: '90deg' }, { scaleX: -1 }],
  },
  right: { position: 'absolute', bottom: 0, transform: [{ rotate: '90deg' }] },
});
