/** The park page's forecast, with its loading, offline and failure states. */
import type { ReactElement } from 'react';
import { useParkForecast } from '../../hooks/useParkForecast';
import type { ParkSummary } from '../../types/park';
import Button from '../common/Button';
import LoadingIndicator from '../common/LoadingIndicator';
import Notice from '../common/Notice';
import Section from '../common/Section';
import ForecastCard from './ForecastCard';

interface ForecastSectionProps {
  park: ParkSummary;
}

export default function ForecastSection({
  park,
}: ForecastSectionProps): ReactElement {
  const { forecast, isLoading, canRetry, retryFetch } = useParkForecast(park);
  const retryButton = (
    <Button
      variant="secondary"
      label="Retry"
      accessibilityLabel="Retry forecast"
      isBusy={isLoading}
      onPress={retryFetch}
    />
  );

  function renderContent(): ReactElement {
    if (forecast) {
      return (
        <>
          <ForecastCard forecast={forecast} />
          {canRetry && (
            <Notice
              icon="cloud-off-outline"
              message="The forecast couldn’t be updated, so this is the last one saved."
            >
              {retryButton}
            </Notice>
          )}
        </>
      );
    }
    if (isLoading) {
      return <LoadingIndicator message="Fetching the forecast…" />;
    }
    return (
      <Notice
        icon="cloud-off-outline"
        title="Forecast unavailable"
        message={
          canRetry
            ? 'The weather service didn’t answer.'
            : 'It will load when you have a connection, and is then kept for offline use.'
        }
      >
        {canRetry && retryButton}
      </Notice>
    );
  }

  return <Section title="7-day forecast">{renderContent()}</Section>;
}
