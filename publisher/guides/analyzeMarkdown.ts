/** Extracts the plain text, links and images of a guide, with the parser that the reader uses. */
import MarkdownIt from 'markdown-it';

export interface MarkdownAnalysis {
  /** Plain text, including headings and captions, with measurement tokens unchanged. */
  sentences: string[];
  wordCount: number;
  headingCount: number;
  linkTargets: string[];
  imageSources: string[];
  /** HTML tag names of the elements that the reader has no style for. */
  unsupportedTags: string[];
}

type Token = ReturnType<MarkdownIt['parse']>[number];

const MARKDOWN_PARSER = new MarkdownIt({ typographer: true });
const SENTENCE_SEGMENTER = new Intl.Segmenter('en', {
  granularity: 'sentence',
});
const SUPPORTED_TAGS = new Set([
  'p',
  'h2',
  'ul',
  'ol',
  'li',
  'blockquote',
  'strong',
  'em',
  'a',
  'img',
  'br',
]);

function extractPlainText({ type, content, children }: Token): string {
  if (children) {
    return children.map(extractPlainText).join('');
  }
  return type === 'softbreak' || type === 'hardbreak' ? ' ' : content;
}

function splitSentences(text: string): string[] {
  return Array.from(SENTENCE_SEGMENTER.segment(text), ({ segment }) =>
    segment.trim(),
  );
}

export function analyzeMarkdown(markdown: string): MarkdownAnalysis {
  const blockTokens = MARKDOWN_PARSER.parse(markdown, {});
  const tokens = blockTokens.flatMap(token => [
    token,
    ...(token.children ?? []),
  ]);
  const sentences = blockTokens
    .filter(({ type }) => type === 'inline')
    .map(extractPlainText)
    .flatMap(splitSentences);
  const tags = new Set(tokens.map(({ tag }) => tag));
  return {
    sentences,
    wordCount: sentences.flatMap(sentence => sentence.split(/\s+/)).length,
    headingCount: tokens.filter(({ type }) => type === 'heading_open').length,
    linkTargets: tokens.flatMap(token => token.attrGet('href') ?? []),
    imageSources: tokens.flatMap(token => token.attrGet('src') ?? []),
    unsupportedTags: [...tags].filter(
      tag => tag !== '' && !SUPPORTED_TAGS.has(tag),
    ),
  };
}
