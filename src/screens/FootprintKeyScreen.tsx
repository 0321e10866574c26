/** The footprint key: optional image questions above a live ranking. */
import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Button from '../components/common/Button';
import LocationBar from '../components/common/LocationBar';
import QueryBoundary from '../components/common/QueryBoundary';
import Section from '../components/common/Section';
import ComparisonBar from '../components/tracks/ComparisonBar';
import { createFootprintKeySteps } from '../components/tracks/createFootprintKeySteps';
import FootprintMatchList from '../components/tracks/FootprintMatchList';
import ObservationPhotoPanel from '../components/tracks/ObservationPhotoPanel';
import StepForm from '../components/tracks/StepForm';
import { useComparisonSelection } from '../hooks/useComparisonSelection';
import { useFootprintKey } from '../hooks/useFootprintKey';
import { useFootprintRanking } from '../hooks/useFootprintRanking';
import { useSelectedLocation } from '../hooks/useSelectedLocation';
import { useSetting } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/types';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';

const MAX_MATCH_COUNT = 40;

export default function FootprintKeyScreen({
  navigation,
  route,
}: ScreenProps<'FootprintKey'>): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const location = useSelectedLocation();
  const footprintKey = useFootprintKey(route.params.observation);
  const { query, isRankable, observation, stepIndex, setStepIndex } =
    footprintKey;
  const { matches, catalogQuery } = useFootprintRanking(query, {
    maxResults: MAX_MATCH_COUNT,
  });
  const { selectedIds, comparedSpecies, toggleSelection } =
    useComparisonSelection(matches.map(match => match.species));
  const steps = createFootprintKeySteps(
    footprintKey,
    unitSystem,
    location?.name,
  );
  const isLocationStep = stepIndex === steps.length - 1;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const matchesOffsetRef = useRef(0);

  const comparisonBar = (
    <ComparisonBar
      title={selectedIds.length > 0 ? 'To compare' : 'Best so far'}
      species={comparedSpecies}
      onShowMatches={() =>
        scrollRef.current?.scrollTo({
          y: matchesOffsetRef.current,
          animated: !isMotionReduced,
        })
      }
      onCompare={() =>
        navigation.navigate('Compare', {
          speciesIds: comparedSpecies.map(({ id }) => id),
          observation,
        })
      }
    />
  );

  return (
    <StepForm
      steps={steps}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      scrollRef={scrollRef}
      hero={
        observation.photo && <ObservationPhotoPanel photo={observation.photo} />
      }
      footer={isRankable && catalogQuery.isSuccess && comparisonBar}
    >
      {isRankable && (
        <View
          onLayout={event => {
            matchesOffsetRef.current = event.nativeEvent.layout.y;
          }}
        >
          <Section title="Best matches">
            {!isLocationStep && <LocationBar />}
            <QueryBoundary query={catalogQuery}>
              {() => (
                <FootprintMatchList
                  matches={matches}
                  selectedIds={selectedIds}
                  onToggleSelection={toggleSelection}
                  onMatchPress={({ species }) =>
                    navigation.navigate('SpeciesDetail', {
                      speciesId: species.id,
                      observation,
                    })
                  }
                />
              )}
            </QueryBoundary>
            <Button
              variant="secondary"
              label="Save as unidentified"
              onPress={() =>
                navigation.navigate('JournalEditor', {
                  speciesId: UNIDENTIFIED_SPECIES_ID,
                  observation,
                })
              }
            />
          </Section>
        </View>
      )}
    </StepForm>
  );
}
