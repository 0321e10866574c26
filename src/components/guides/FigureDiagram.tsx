/** The panels of a figure in a grid, above the legend of its numbered callouts. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMeasurementTokens } from '../../domain/guides/measurementTokens';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import type { GuideFigure } from '../../types/guideFigure';
import AppText from '../common/AppText';
import CalloutMarker from './CalloutMarker';
import FigureCanvas from './FigureCanvas';
import NumberBadge from './NumberBadge';

interface FigureDiagramProps {
  figure: GuideFigure;
}

const MAX_GRID_WIDTH = 480;
const MAX_LARGE_TEXT_COLUMN_COUNT = 2;
/** The padding and border on both sides of the enclosing Card. */
const CARD_INSET = 2 * (SPACING.card + 1);

export default function FigureDiagram({
  figure,
}: FigureDiagramProps): ReactElement {
  const { description, canvasSize, panels } = figure;
  const unitSystem = useSetting('unitSystem');
  const columnCount = useIsLargeText()
    ? Math.min(figure.columnCount, MAX_LARGE_TEXT_COLUMN_COUNT)
    : figure.columnCount;
  const gridWidth = Math.min(
    useContentWidth().innerWidth - CARD_INSET,
    MAX_GRID_WIDTH,
  );
  const panelWidth =
    Math.floor((gridWidth + SPACING.sm) / columnCount) - SPACING.sm;
  const pointsPerUnit = panelWidth / canvasSize.width;
  const callouts = panels.flatMap(panel => panel.callouts);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={formatMeasurementTokens(description, unitSystem)}
        style={[styles.grid, { width: gridWidth }]}
      >
        {panels.map((panel, panelIndex) => (
          <View key={panelIndex} style={{ width: panelWidth }}>
            <FigureCanvas
              width={panelWidth}
              height={Math.round(canvasSize.height * pointsPerUnit)}
              canvasSize={canvasSize}
              layers={panel.layers}
            >
              {panel.callouts.map(callout => (
                <CalloutMarker
                  key={callout.text}
                  callout={callout}
                  calloutNumber={callouts.indexOf(callout) + 1}
                  pointsPerUnit={pointsPerUnit}
                />
              ))}
            </FigureCanvas>
            {panel.title ? (
              <AppText
                variant="detail"
                color="heading"
                isCentered
                style={styles.panelTitle}
              >
                {formatMeasurementTokens(panel.title, unitSystem)}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
      {callouts.map(({ text }, calloutIndex) => (
        <View key={calloutIndex} accessible style={styles.legendRow}>
          <NumberBadge value={calloutIndex + 1} />
          <AppText style={styles.legendText}>
            {formatMeasurementTokens(text, unitSystem)}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  panelTitle: { fontFamily: FONTS.semiBold, marginTop: SPACING.xs },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.cardGap,
  },
  legendText: { flex: 1 },
});
