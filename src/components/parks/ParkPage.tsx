/** The sections of a park's page, in order. */
import type { ReactElement } from 'react';
import type { Park } from '../../types/park';
import DeferredContent from '../common/DeferredContent';
import ScrollScreen from '../common/ScrollScreen';
import VideoSection from '../media/VideoSection';
import PhotoSection from '../photos/PhotoSection';
import ContactSection from './ContactSection';
import ForecastSection from './ForecastSection';
import ParkActions from './ParkActions';
import ParkHero from './ParkHero';
import ParkOverview from './ParkOverview';
import ParkSpeciesSection from './ParkSpeciesSection';

interface ParkPageProps {
  park: Park;
}

export default function ParkPage({ park }: ParkPageProps): ReactElement {
  return (
    <ScrollScreen hero={<ParkHero park={park} />}>
      <ParkOverview park={park} />
      <ParkActions park={park} />
      <DeferredContent>
        <ParkSpeciesSection park={park} />
        <ForecastSection park={park} />
        <ContactSection park={park} />
        <PhotoSection subjectKey={`park/${park.id}`} subjectName={park.name} />
        {park.videos.length > 0 && (
          <VideoSection
            videos={park.videos}
            searchText={`${park.name} wildlife`}
          />
        )}
      </DeferredContent>
    </ScrollScreen>
  );
}
