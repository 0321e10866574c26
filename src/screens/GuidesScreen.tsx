/** The Guides tab: a search box over the four sections. */
import { useDeferredValue, useState, type ReactElement } from 'react';
import ScrollScreen from '../components/common/ScrollScreen';
import SearchBox from '../components/common/SearchBox';
import SegmentedControl from '../components/common/SegmentedControl';
import GuideSearchResults from '../components/guides/GuideSearchResults';
import GuideSectionList from '../components/guides/GuideSectionList';
import { GUIDE_SECTION_LABELS } from '../domain/guides/guideLabels';
import { GUIDE_SECTIONS, type GuideSection } from '../types/guide';

/** Two-word labels take two lines, so that all four fit one row on a small phone. */
const SECTION_OPTIONS = GUIDE_SECTIONS.map(value => ({
  value,
  label: GUIDE_SECTION_LABELS[value].replace(' ', '\n'),
}));

export default function GuidesScreen(): ReactElement {
  const [section, setSection] = useState<GuideSection>('article');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <ScrollScreen>
      <SearchBox label="Search guides" value={query} onChangeText={setQuery} />
      {deferredQuery === '' ? (
        <>
          <SegmentedControl
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
          <GuideSectionList section={section} />
        </>
      ) : (
        <GuideSearchResults query={deferredQuery} onChangeQuery={setQuery} />
      )}
    </ScrollScreen>
  );
}
