/** Reads content/guides/contents.json and the Markdown file of each guide that it lists. */
import matter from 'gray-matter';
import { z } from 'zod';
import { GUIDE_SECTIONS, type GuideSection } from '../../src/types/guide';
import { assertNoIssues, ContentError } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readTextFile } from '../content/readTextFile';
import { listFileKeys, readJsonFile } from '../drawings/drawingFiles';
import { analyzeMarkdown, type MarkdownAnalysis } from './analyzeMarkdown';

const CONTENTS_FILE_NAME = 'guides/contents.json';

const guideIdsSchema = z.array(
  z
    .string()
    .regex(/^[a-z0-9-]+$/, 'expected lower-case letters, digits and hyphens'),
);

const contentsSchema = z.object({
  beginnerGuideIds: guideIdsSchema,
  topics: z.array(
    z.object({
      section: z.enum(GUIDE_SECTIONS),
      title: z.string().min(1),
      guideIds: guideIdsSchema,
    }),
  ),
});

const plainTextSchema = z
  .string()
  .regex(/^[^{}]+$/, 'expected text without a measurement token');

const frontMatterSchema = z.strictObject({
  title: plainTextSchema,
  summary: plainTextSchema,
  thumbnail: z.string(),
  /** The species ids of a pocket guide's gallery and PDF. */
  species: z.array(z.string()).default([]),
});
type FrontMatter = z.infer<typeof frontMatterSchema>;

interface ContentsEntry {
  id: string;
  section: GuideSection;
  topic: string;
  fileName: string;
}

export interface GuideFile
  extends ContentsEntry,
    FrontMatter,
    MarkdownAnalysis {
  markdown: string;
}

export interface GuideFiles {
  guides: GuideFile[];
  beginnerGuideIds: string[];
}

function getGuideFileName(section: GuideSection, guideId: string): string {
  return `guides/${section}/${guideId}.md`;
}

function checkContents(
  source: ContentSource,
  entries: ContentsEntry[],
  beginnerGuideIds: string[],
): string[] {
  const guideIds = entries.map(({ id }) => id);
  const listedFileNames = entries.map(({ fileName }) => fileName);
  const existingFileNames = GUIDE_SECTIONS.flatMap(section =>
    listFileKeys(source, `guides/${section}`, '.md').map(id =>
      getGuideFileName(section, id),
    ),
  );
  return [
    ...guideIds
      .filter((id, index) => guideIds.indexOf(id) !== index)
      .map(id => `guide id "${id}" is listed more than once`),
    ...listedFileNames
      .filter(fileName => !existingFileNames.includes(fileName))
      .map(fileName => `${fileName} does not exist`),
    ...existingFileNames
      .filter(fileName => !listedFileNames.includes(fileName))
      .map(fileName => `${fileName} is not listed under any topic`),
    ...beginnerGuideIds
      .filter(id => !guideIds.includes(id))
      .map(id => `beginnerGuideIds item "${id}" is not a guide id`),
  ];
}

function splitFrontMatter(
  text: string,
  fileName: string,
): FrontMatter & { markdown: string } {
  try {
    const { data, content } = matter(text);
    return { ...frontMatterSchema.parse(data), markdown: content.trim() };
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new ContentError([
      { fileName, message: `invalid front matter: ${cause}` },
    ]);
  }
}

export function loadGuideFiles(source: ContentSource): GuideFiles {
  const { beginnerGuideIds, topics } = readJsonFile(
    source,
    CONTENTS_FILE_NAME,
    contentsSchema,
  );
  const entries = topics.flatMap(({ section, title, guideIds }) =>
    guideIds.map(id => ({
      id,
      section,
      topic: title,
      fileName: getGuideFileName(section, id),
    })),
  );
  assertNoIssues(
    checkContents(source, entries, beginnerGuideIds).map(message => ({
      fileName: CONTENTS_FILE_NAME,
      message,
    })),
  );

  const guides = entries.map(entry => {
    const fields = splitFrontMatter(
      readTextFile(source, entry.fileName),
      entry.fileName,
    );
    return { ...entry, ...fields, ...analyzeMarkdown(fields.markdown) };
  });
  return { guides, beginnerGuideIds };
}
