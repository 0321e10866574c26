/** The Photos section of a species or park page. It is omitted when there are no photos. */
import type { ReactNode } from 'react';
import { useConfig } from '../../context/DependencyContext';
import { findCoverPhoto } from '../../domain/photos/catalogPhotos';
import { useSubjectPhotos } from '../../hooks/useCatalogPhotos';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhotoSubjectKey } from '../../types/photo';
import Notice from '../common/Notice';
import Section from '../common/Section';
import ConnectionNotice from '../media/ConnectionNotice';
import PhotoCarousel from './PhotoCarousel';
import PhotoCredit from './PhotoCredit';

interface PhotoSectionProps {
  subjectKey: PhotoSubjectKey;
  subjectName: string;
}

export default function PhotoSection({
  subjectKey,
  subjectName,
}: PhotoSectionProps): ReactNode {
  const { mediaUrl } = useConfig();
  const isOnline = useIsOnline();
  const photos = useSubjectPhotos(subjectKey);
  if (photos.length === 0) {
    return null;
  }

  function renderContent(): ReactNode {
    // The thumbnail is displayed without a connection, so its credit must be too.
    const coverPhoto = findCoverPhoto(photos);
    const thumbnailCredit = coverPhoto && (
      <PhotoCredit label="Photo in lists" photo={coverPhoto} />
    );
    if (mediaUrl === null) {
      return (
        <Notice message="Full-size photos aren’t available in this version of the app.">
          {thumbnailCredit}
        </Notice>
      );
    }
    if (!isOnline) {
      return (
        <ConnectionNotice message="Photos load when you are online.">
          {thumbnailCredit}
        </ConnectionNotice>
      );
    }
    return (
      <PhotoCarousel
        key={`${subjectKey}/${photos.length}`}
        photos={photos}
        subjectName={subjectName}
      />
    );
  }

  return <Section title="Photos">{renderContent()}</Section>;
}
