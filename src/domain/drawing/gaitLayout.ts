/** Repeats one stride of a gait pattern across the diagram and positions the stride marker. */
import type {
  Box,
  DrawingPoint,
  FootprintForm,
  GaitPattern,
} from '../../types/drawing';
import type { Foot } from '../../types/observation';

/** The trail's center line is y = 0. */
export const GAIT_VIEW_BOX: Box = { x: 0, y: -46, width: 320, height: 100 };

type PatternFootprint = GaitPattern['footprints'][number];

interface PositionedFootprint {
  foot: Foot;
  center: DrawingPoint;
  /** SVG transform from the foot drawing's coordinates to the diagram's. */
  transform: string;
}

export interface GaitLayout {
  description: string;
  form: FootprintForm;
  footprints: PositionedFootprint[];
  /** The heels of two consecutive footprints of the same foot. */
  stride: { start: DrawingPoint; end: DrawingPoint };
  tailDragPath: string | null;
}

function positionFootprint(
  { foot, side, x, y, splayDegrees }: PatternFootprint,
  box: Box,
  scale: number,
): PositionedFootprint {
  // Drawings show a right foot pointing up; a left foot is its reflection in the center line.
  const transform = [
    `translate(${x} ${y})`,
    `scale(${scale} ${side === 'left' ? -scale : scale})`,
    `rotate(${90 + splayDegrees})`,
    `translate(${-box.x - box.width / 2} ${-box.y - box.height / 2})`,
  ].join(' ');
  return { foot, center: { x, y }, transform };
}

function repeatStride({
  footprints,
  strideLength,
  hindFootLength,
}: GaitPattern): PatternFootprint[] {
  const strideCount = Math.ceil(GAIT_VIEW_BOX.width / strideLength);
  return Array.from({ length: strideCount }, (_stride, strideIndex) =>
    footprints.map(footprint => ({
      ...footprint,
      x: footprint.x + strideIndex * strideLength,
    })),
  )
    .flat()
    .filter(({ x }) => x + hindFootLength / 2 < GAIT_VIEW_BOX.width);
}

function buildTailDragPath(strideLength: number): string {
  const halfWaveLength = strideLength / 2;
  const halfWaveCount = Math.ceil(GAIT_VIEW_BOX.width / halfWaveLength);
  const firstHalfWave = `M0,0q${halfWaveLength / 2},10 ${halfWaveLength},0`;
  return firstHalfWave + `t${halfWaveLength},0`.repeat(halfWaveCount - 1);
}

export function calculateGaitLayout(
  pattern: GaitPattern,
  form: FootprintForm,
): GaitLayout {
  const scale = pattern.hindFootLength / form.hind.measuredBox.height;
  const [{ foot, x, y }] = pattern.footprints;
  const heelX = x - (form[foot].measuredBox.height * scale) / 2;
  return {
    description: pattern.description,
    form,
    footprints: repeatStride(pattern).map(footprint =>
      positionFootprint(footprint, form[footprint.foot].measuredBox, scale),
    ),
    stride: {
      start: { x: heelX, y },
      end: { x: heelX + pattern.strideLength, y },
    },
    tailDragPath: pattern.hasTailDrag
      ? buildTailDragPath(pattern.strideLength)
      : null,
  };
}
