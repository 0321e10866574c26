/** The Videos section of a species or park page. */
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import Section from '../common/Section';
import ConnectionNotice from './ConnectionNotice';
import VideoList, { type VideoListProps } from './VideoList';

export default function VideoSection(listProps: VideoListProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Section title="Videos">
      {isOnline ? (
        <VideoList {...listProps} />
      ) : (
        <ConnectionNotice message="Videos play from YouTube when you are online." />
      )}
    </Section>
  );
}
