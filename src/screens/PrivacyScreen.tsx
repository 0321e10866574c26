/** States what stays on the device, what is sent, and to whom. */
import type { ReactElement } from 'react';
import AppText from '../components/common/AppText';
import LinkCard from '../components/common/LinkCard';
import Notice from '../components/common/Notice';
import ScrollScreen from '../components/common/ScrollScreen';
import Section from '../components/common/Section';
import RowGroup from '../components/settings/RowGroup';
import TextRow from '../components/settings/TextRow';
import {
  LOCAL_DATA_STATEMENTS,
  RECIPIENT_STATEMENTS,
  type Statement,
} from '../domain/about/privacyStatements';
import type { ScreenProps } from '../navigation/types';

function renderStatement({ title, text }: Statement): ReactElement {
  return <TextRow key={title} title={title} detail={text} />;
}

export default function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  return (
    <ScrollScreen>
      <Notice
        icon="lock-outline"
        title="No account, no analytics"
        message="Pugmark keeps no data about you. Offline, it sends nothing at all."
      />
      <Section title="What stays on this phone">
        <RowGroup>{LOCAL_DATA_STATEMENTS.map(renderStatement)}</RowGroup>
        <LinkCard
          icon="content-save-outline"
          title="Make your own backup"
          onPress={() => navigation.navigate('Backup')}
        />
      </Section>
      <Section title="What leaves it, and to whom">
        <RowGroup>{RECIPIENT_STATEMENTS.map(renderStatement)}</RowGroup>
        <AppText variant="detail" color="secondaryText">
          Each of these also sees your internet address, as any website does.
          Links and directions open in other apps, under their own terms.
        </AppText>
      </Section>
    </ScrollScreen>
  );
}
