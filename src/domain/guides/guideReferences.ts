/** Parses the link and image targets that a guide's Markdown may use. Any other target is rejected. */
import { GAITS, type Gait } from '../../types/observation';

export const TOOL_NAMES = [
  'footprint-key',
  'ruler',
  'quick-identify',
  'gallery',
] as const;
export type ToolName = (typeof TOOL_NAMES)[number];

export type GuideLinkTarget =
  | { type: 'species' | 'guide'; id: string }
  | { type: 'tool'; toolName: ToolName }
  | { type: 'web'; url: string };

type GuideImageSource =
  | { type: 'figure'; id: string }
  | { type: 'gait'; gait: Gait };

const REFERENCE_PATTERN = /^([a-z]+):([a-z0-9-]+)$/;
const WEB_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/** Splits "scheme:id". Both parts are empty when `reference` has another format. */
export function splitReference(reference: string): {
  scheme: string;
  id: string;
} {
  const [, scheme = '', id = ''] = REFERENCE_PATTERN.exec(reference) ?? [];
  return { scheme, id };
}

export function parseLinkTarget(href: string): GuideLinkTarget | null {
  if (WEB_URL_PATTERN.test(href)) {
    return { type: 'web', url: href };
  }
  const { scheme, id } = splitReference(href);
  if (scheme === 'species' || scheme === 'guide') {
    return { type: scheme, id };
  }
  const toolName = TOOL_NAMES.find(name => name === id);
  return scheme === 'tool' && toolName ? { type: 'tool', toolName } : null;
}

export function parseImageSource(source: string): GuideImageSource | null {
  const { scheme, id } = splitReference(source);
  if (scheme === 'figure') {
    return { type: 'figure', id };
  }
  const gait = GAITS.find(name => name === id);
  return scheme === 'gait' && gait ? { type: 'gait', gait } : null;
}
