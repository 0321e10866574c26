/** Loads the artwork that content/silhouettes.csv refers to, from our SVG files and game-icons. */
import { icons as gameIconSet } from '@iconify-json/game-icons';
import svgpath from 'svgpath';
import { calculateBoundingBox } from '../../src/domain/drawing/box';
import type { DrawingPoint, Silhouette } from '../../src/types/drawing';
import { ContentError } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readTextFile } from '../content/readTextFile';
import { loadSilhouettes, type SilhouetteRow } from './loadSilhouettes';
import { listFileKeys } from './drawingFiles';

const SUBDIRECTORY = 'drawings/silhouettes';
const GAME_ICONS_PREFIX = 'game-icons-';
const PATH_DATA_PATTERN = /<path\b[^>]*?\sd="([^"]+)"/g;

/** Returns the on-curve points of a path, or none if `pathData` is malformed. */
function listPathNodes(pathData: string): DrawingPoint[] {
  const nodes: DrawingPoint[] = [];
  svgpath(pathData)
    .abs()
    .unarc()
    .iterate(([command], _index, x, y) => {
      if (command !== 'M') {
        nodes.push({ x, y });
      }
    });
  return nodes;
}

function parseSilhouette(markup: string, fileName: string): Silhouette {
  const paths = [...markup.matchAll(PATH_DATA_PATTERN)].map(match => match[1]);
  if (paths.length !== 1 || markup.includes('transform=')) {
    const message = `expected exactly 1 <path> and no transform attribute, found ${paths.length} path(s); merge and flatten the shapes`;
    throw new ContentError([{ fileName, message }]);
  }
  const nodes = listPathNodes(paths[0]);
  if (nodes.length < 3) {
    const message = 'the "d" attribute is malformed or has fewer than 3 nodes';
    throw new ContentError([{ fileName, message }]);
  }
  return {
    path: svgpath(paths[0]).rel().round(1).toString(),
    fillRule: markup.includes('evenodd') ? 'evenodd' : 'nonzero',
    boundingBox: calculateBoundingBox(nodes),
  };
}

function readGameIcon({
  silhouette,
  fileName,
  rowNumber,
}: SilhouetteRow): Silhouette {
  const icon = silhouette.startsWith(GAME_ICONS_PREFIX)
    ? gameIconSet.icons[silhouette.slice(GAME_ICONS_PREFIX.length)]
    : undefined;
  if (!icon) {
    const message = `silhouette "${silhouette}" is neither a file in ${SUBDIRECTORY} nor "${GAME_ICONS_PREFIX}" followed by an icon name`;
    throw new ContentError([{ fileName, rowNumber, message }]);
  }
  return parseSilhouette(icon.body, silhouette);
}

export function loadSilhouetteArtwork(
  source: ContentSource,
): ReadonlyMap<string, Silhouette> {
  const fileKeys = new Set(listFileKeys(source, SUBDIRECTORY, '.svg'));
  const rowsByKey = new Map(
    source.loadOnce(loadSilhouettes).rows.map(row => [row.silhouette, row]),
  );
  return new Map(
    [...rowsByKey].map(([key, row]) => {
      const fileName = `${SUBDIRECTORY}/${key}.svg`;
      const silhouette = fileKeys.has(key)
        ? parseSilhouette(readTextFile(source, fileName), fileName)
        : readGameIcon(row);
      return [key, silhouette];
    }),
  );
}
