/** A Markdown link to a species, guide, tool or https page. Any other target renders as plain text. */
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import {
  parseLinkTarget,
  type GuideLinkTarget,
  type ToolName,
} from '../../domain/guides/guideReferences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { AppNavigation } from '../../navigation/types';
import { createThemedStyles } from '../../theme/useTheme';

interface GuideLinkProps {
  href: string;
  children: ReactNode;
}

const TOOL_ACTIONS: Record<ToolName, (navigation: AppNavigation) => void> = {
  'footprint-key': navigation => navigation.push('FootprintKey', {}),
  ruler: navigation => navigation.push('Ruler', {}),
  'quick-identify': navigation => navigation.push('QuickIdentify'),
  gallery: navigation => navigation.push('FootprintGallery', {}),
};

export default function GuideLink({
  href,
  children,
}: GuideLinkProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const linkTarget = parseLinkTarget(href);

  function openTarget(target: GuideLinkTarget): void {
    switch (target.type) {
      case 'species':
        navigation.push('SpeciesDetail', { speciesId: target.id });
        break;
      case 'guide':
        navigation.push('GuideDetail', { guideId: target.id });
        break;
      case 'tool':
        TOOL_ACTIONS[target.toolName](navigation);
        break;
      case 'web':
        openLink(target.url);
    }
  }

  if (!linkTarget) {
    return children;
  }
  return (
    <Text
      role="link"
      onPress={() => openTarget(linkTarget)}
      style={styles.link}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    link: { color: colors.highlight, textDecorationLine: 'underline' },
  }),
);
