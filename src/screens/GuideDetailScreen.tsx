/** Loads one guide of any section and shows it in the reader. */
import type { ReactElement } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import GuidePage from '../components/guides/GuidePage';
import { useGuideDocument } from '../hooks/useGuideQueries';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { ScreenProps } from '../navigation/types';

export default function GuideDetailScreen({
  navigation,
  route,
}: ScreenProps<'GuideDetail'>): ReactElement {
  const documentQuery = useGuideDocument(route.params.guideId);
  useScreenTitle(documentQuery.data?.guide.title);
  return (
    <QueryBoundary query={documentQuery}>
      {guideDocument =>
        guideDocument ? (
          <GuidePage guideDocument={guideDocument} />
        ) : (
          <EmptyState
            icon="book-remove-outline"
            title="This guide is no longer available"
            hint="An update has replaced or removed it."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
}
