/** Credits the data, artwork, fonts and services that the app uses. */
import type { ReactElement } from 'react';
import ActionRow from '../components/common/ActionRow';
import AppText from '../components/common/AppText';
import ScrollScreen from '../components/common/ScrollScreen';
import Section from '../components/common/Section';
import RowGroup from '../components/settings/RowGroup';
import TextRow from '../components/settings/TextRow';
import { CREDIT_GROUPS, type Credit } from '../domain/about/credits';
import { useOpenLink } from '../hooks/useOpenLink';

export default function CreditsScreen(): ReactElement {
  const openLink = useOpenLink();

  function renderCredit({ title, detail, url }: Credit): ReactElement {
    return url ? (
      <ActionRow
        key={title}
        title={title}
        subtitle={detail}
        isExternal
        onPress={() => openLink(url)}
      />
    ) : (
      <TextRow key={title} title={title} detail={detail} />
    );
  }

  return (
    <ScrollScreen>
      {CREDIT_GROUPS.map(({ title, introduction, credits }) => (
        <Section key={title} title={title}>
          {introduction ? (
            <AppText variant="detail" color="secondaryText">
              {introduction}
            </AppText>
          ) : null}
          <RowGroup>{credits.map(renderCredit)}</RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
