/** The guides of every section that match a query, each with its matching sentence. */
import { memo, useMemo, type ReactElement } from 'react';
import { GUIDE_SECTION_LABELS } from '../../domain/guides/guideLabels';
import { formatMeasurementTokens } from '../../domain/guides/measurementTokens';
import { searchGuides } from '../../domain/guides/searchGuides';
import { formatCount } from '../../domain/units/formatNumber';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useGuideSearchEntries } from '../../hooks/useGuideQueries';
import { useSetting } from '../../hooks/useSettings';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import GuideCard from './GuideCard';

interface GuideSearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

const VISIBLE_RESULT_COUNT = 6;

function GuideSearchResults({
  query,
  onChangeQuery,
}: GuideSearchResultsProps): ReactElement {
  const entriesQuery = useGuideSearchEntries();
  const unitSystem = useSetting('unitSystem');
  const entries = entriesQuery.data;
  const results = useMemo(
    () => searchGuides(entries ?? [], query),
    [entries, query],
  );
  const renderedResults = useDeferredRows(results, VISIBLE_RESULT_COUNT, query);

  function renderResults(): ReactElement {
    if (results.length === 0) {
      return (
        <EmptyState
          icon="book-search-outline"
          title="No guides match"
          hint="Try one word, such as snow, claws or otter."
        >
          <Button label="Show all guides" onPress={() => onChangeQuery('')} />
        </EmptyState>
      );
    }
    return (
      <>
        <AppText variant="detail" color="secondaryText" aria-live="polite">
          {formatCount(results.length, 'guide')}
        </AppText>
        {renderedResults.map(({ guide, excerpt }) => (
          <GuideCard
            key={guide.id}
            guide={guide}
            description={formatMeasurementTokens(excerpt, unitSystem)}
            detail={GUIDE_SECTION_LABELS[guide.section]}
          />
        ))}
      </>
    );
  }

  return <QueryBoundary query={entriesQuery}>{renderResults}</QueryBoundary>;
}

export default memo(GuideSearchResults);
