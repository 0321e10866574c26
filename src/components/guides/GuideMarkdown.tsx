/** Renders a guide's Markdown in the reader's type, with lengths in the user's units. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { formatMeasurementTokens } from '../../domain/guides/measurementTokens';
import { useSetting } from '../../hooks/useSettings';
import { RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import GuideImage from './GuideImage';
import GuideLink from './GuideLink';

interface GuideMarkdownProps {
  markdown: string;
}

const MARKDOWN_PARSER = MarkdownIt({ typographer: true });

/** The default image and link rules fetch any image and open any URL, so all three are replaced. */
const RENDER_RULES: RenderRules = {
  image: ({ key, attributes }) => (
    <GuideImage key={key} source={attributes.src} caption={attributes.alt} />
  ),
  link: ({ key, attributes }, children) => (
    <GuideLink key={key} href={attributes.href}>
      {children}
    </GuideLink>
  ),
  blocklink: ({ key }, children) => <View key={key}>{children}</View>,
  // Text inherits its style from the enclosing group, which saves one Text element per run.
  text: ({ content }) => content,
  softbreak: () => ' ',
  textgroup: ({ key }, children, parents, styles) =>
    hasParents(parents, 'heading2') ? (
      <Text key={key} role="heading" style={styles.headingText}>
        {children}
      </Text>
    ) : (
      <Text key={key} style={styles.bodyText}>
        {children}
      </Text>
    ),
  list_item: ({ key, index }, children, [list], styles) => (
    <View key={key} style={styles.listItem}>
      <Text style={[styles.bodyText, styles.listMarker]}>
        {list.type === 'ordered_list'
          ? `${(list.attributes.start ?? 1) + index}.`
          : '•'}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
};

export default function GuideMarkdown({
  markdown,
}: GuideMarkdownProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useSetting('unitSystem');
  return (
    <Markdown
      markdownit={MARKDOWN_PARSER}
      rules={RENDER_RULES}
      style={styles}
      mergeStyle={false}
    >
      {formatMeasurementTokens(markdown, unitSystem)}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    body: { gap: SPACING.card },
    bodyText: {
      fontFamily: FONTS.regular,
      fontSize: 17,
      lineHeight: 26,
      color: colors.text,
    },
    paragraph: { width: '100%' },
    heading2: { marginTop: SPACING.card, marginBottom: -SPACING.xs },
    headingText: {
      fontFamily: FONTS.display,
      fontSize: 20,
      lineHeight: 26,
      color: colors.heading,
    },
    strong: { fontFamily: FONTS.bold },
    em: { fontFamily: FONTS.italic },
    blockquote: {
      gap: SPACING.sm,
      padding: SPACING.card,
      borderRadius: RADII.medium,
      backgroundColor: colors.keyFigurePanel,
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    listItem: { flexDirection: 'row', gap: SPACING.sm },
    listMarker: { minWidth: 14, fontFamily: FONTS.bold, color: colors.heading },
    listContent: { flex: 1 },
  }),
);
