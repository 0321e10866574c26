/** Tests the build's checks of guide files, against the real species and drawings. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  GUIDE_INDEX_CHUNK_NAME,
  GUIDE_SENTENCES_CHUNK_NAME,
} from '../../../src/domain/guides/guideChunks';
import { GUIDE_SECTIONS, guideIndexSchema } from '../../../src/types/guide';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { CONTENT_DIRECTORY } from '../../buildCatalog';
import {
  createContentSource,
  type ContentLoader,
  type ContentSource,
} from '../../content/contentSource';
import { buildGuideChunks } from '../buildGuideChunks';
import { loadFigures } from '../loadFigures';
import { loadGuides } from '../loadGuides';

const GUIDE_LOADERS: ContentLoader<unknown>[] = [loadGuides, loadFigures];
const realSource = createContentSource(CONTENT_DIRECTORY);

function buildGuide({
  markdown = 'Text.',
  section = 'anatomy',
  thumbnail = 'footprint:wolf',
  extraFrontMatter = '',
  guideIds = ['sample'],
  beginnerGuideIds = ['sample'],
  extraFiles = {},
}) {
  const source: ContentSource = {
    directory: createTemporaryDirectory({
      ...Object.fromEntries(
        [...GUIDE_SECTIONS, 'figures'].map(name => [
          `guides/${name}/.keep`,
          '',
        ]),
      ),
      'guides/contents.json': JSON.stringify({
        beginnerGuideIds,
        topics: [{ section, title: 'Topic', guideIds }],
      }),
      [`guides/${section}/sample.md`]: `---\ntitle: Title\nsummary: Summary\nthumbnail: ${thumbnail}\n${extraFrontMatter}\n---\n${markdown}`,
      ...extraFiles,
    }),
    loadOnce: loader =>
      GUIDE_LOADERS.includes(loader)
        ? loader(source)
        : realSource.loadOnce(loader),
  };
  return buildGuideChunks(source);
}

type GuideOptions = Parameters<typeof buildGuide>[0];

function buildSummary(options: GuideOptions) {
  return guideIndexSchema.parse(buildGuide(options)[GUIDE_INDEX_CHUNK_NAME])
    .guides[0];
}

function createFigureOptions(layer: object): GuideOptions {
  const figure = {
    description: 'A figure.',
    columnCount: 1,
    canvasSize: { width: 10, height: 10 },
    panels: [{ layers: [layer] }],
  };
  return {
    extraFiles: { 'guides/figures/diagram.json': JSON.stringify(figure) },
  };
}

const INVALID_CASES: [
  description: string,
  options: GuideOptions,
  expectedMessage: RegExp,
][] = [
  [
    'a broken species link',
    { markdown: '[fox](species:vulpes-typo)' },
    /sample.md: link "species:vulpes-typo" is broken/,
  ],
  [
    'a broken guide link',
    { markdown: '[more](guide:absent)' },
    /no guide has the id "absent"/,
  ],
  [
    'an http link',
    { markdown: '[site](http://example.org)' },
    /link "http:\/\/example.org" must be/,
  ],
  [
    'a missing figure',
    { markdown: '![Caption](figure:absent)' },
    /guides\/figures\/absent.json does not exist/,
  ],
  [
    'a remote image',
    { markdown: '![Caption](https://example.org/fox.png)' },
    /must be figure:<id> or gait:/,
  ],
  [
    'a table',
    { markdown: '| a | b |\n| - | - |\n| 1 | 2 |' },
    /does not support <table>/,
  ],
  [
    'a length outside a token',
    { markdown: 'It is 50 mm long.' },
    /length "50 mm" must be a token/,
  ],
  [
    'a token with an unknown unit',
    { markdown: 'It is {2 in} long.' },
    /length "\{2 in\}" must be a token/,
  ],
  [
    'an article of 399 words',
    { section: 'article', markdown: 'word '.repeat(399) },
    /400 to 900 words, found 399/,
  ],
  [
    'an article of 901 words',
    { section: 'article', markdown: 'word '.repeat(901) },
    /400 to 900 words, found 901/,
  ],
  [
    'a pocket guide without species',
    { section: 'pocket' },
    /at least 1 species id/,
  ],
  [
    'a pocket guide species without a footprint record',
    { section: 'pocket', extraFrontMatter: 'species: [orcinus-orca]' },
    /"orcinus-orca" has no record in tracks.csv/,
  ],
  [
    'malformed front matter',
    { extraFrontMatter: 'species: [' },
    /sample.md: invalid front matter/,
  ],
  [
    'a thumbnail of a missing figure',
    { thumbnail: 'figure:absent' },
    /thumbnail "figure:absent"/,
  ],
  [
    'a thumbnail of a missing silhouette',
    { thumbnail: 'silhouette:absent' },
    /silhouetteKey "absent"/,
  ],
  [
    'a listed guide without a file',
    { guideIds: ['sample', 'absent'] },
    /absent.md does not exist/,
  ],
  [
    'a guide that is listed twice',
    { guideIds: ['sample', 'sample'] },
    /"sample" is listed more than once/,
  ],
  [
    'a file that is not listed',
    { extraFiles: { 'guides/tip/extra.md': '' } },
    /extra.md is not listed/,
  ],
  [
    'an unknown beginner step',
    { beginnerGuideIds: ['absent'] },
    /beginnerGuideIds item "absent"/,
  ],
  [
    'a figure with an unknown footprint form',
    createFigureOptions({ type: 'footprint', formKey: 'absent' }),
    /diagram.json: formKey "absent"/,
  ],
  [
    'a figure with malformed path data',
    createFigureOptions({ type: 'path', path: 'M0,0L5' }),
    /not valid SVG path data/,
  ],
];

for (const [description, options, expectedMessage] of INVALID_CASES) {
  it(`rejects ${description}`, () => {
    assert.throws(() => buildGuide(options), expectedMessage);
  });
}

it('indexes each linked species once', () => {
  const markdown =
    '[fox](species:vulpes-vulpes) and [foxes](species:vulpes-vulpes)';
  assert.deepEqual(buildSummary({ markdown }).speciesIds, ['vulpes-vulpes']);
});

it("indexes a pocket guide's gallery species", () => {
  const summary = buildSummary({
    section: 'pocket',
    extraFrontMatter: 'species: [lutra-lutra]',
  });
  assert.deepEqual(summary.speciesIds, ['lutra-lutra']);
});

it('estimates 3 minutes for 600 words', () => {
  const summary = buildSummary({ markdown: 'word '.repeat(600) });
  assert.equal('readingMinutes' in summary && summary.readingMinutes, 3);
});

it('stores search sentences without Markdown syntax', () => {
  const chunks = buildGuide({
    markdown: 'A **red** [fox](species:vulpes-vulpes)\ntrots. It hunts.',
  });
  assert.deepEqual(chunks[GUIDE_SENTENCES_CHUNK_NAME], {
    sample: ['A red fox trots.', 'It hunts.'],
  });
});
