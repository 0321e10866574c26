/** The guides of every section that match a query, each with its matching sentence. */
import { memo, type ReactElement } from 'react';
import { GUIDE_SECTION_LABELS } from '../../domain/guides/guideLabels';
import { formatMeasurementTokens } from '../../domain/guides/measurementTokens';
import { searchGuides } from '../../domain/guides/searchGuides';
import { formatCount } from '../../domain/units/formatNumber';
import { useGuideSearchEntries } from '../../hooks/useGuideQueries';
import { useSetting } from '../../hooks/useSettings';
import type { GuideSearchResult } from '../../types/guide';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import GuideCard from './GuideCard';

interface GuideSearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

function GuideSearchResults({
  query,
  onChangeQuery,
}: GuideSearchResultsProps): ReactElement {
  const entriesQuery = useGuideSearchEntries();
  const unitSystem = useSetting('unitSystem');

  function renderResults(results: GuideSearchResult[]): ReactElement {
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
        {results.map(({ guide, excerpt }) => (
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

  return (
    <QueryBoundary query={entriesQuery}>
      {entries => renderResults(searchGuides(entries, query))}
    </QueryBoundary>
  );
}

export default memo(GuideSearchResults);
