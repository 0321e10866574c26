/** A content directory whose tables are each loaded once per build. */
export type ContentLoader<Content> = (source: ContentSource) => Content;

export interface ContentSource {
  directory: string;
  /** Runs `loader` on the first call and returns the cached result afterwards. */
  loadOnce<Content>(loader: ContentLoader<Content>): Content;
}

/** Chunk name to JSON-serializable value. */
export type ChunkMap = Record<string, unknown>;

export function createContentSource(directory: string): ContentSource {
  const resultsByLoader = new Map<ContentLoader<unknown>, unknown>();
  const source: ContentSource = {
    directory,
    loadOnce<Content>(loader: ContentLoader<Content>): Content {
      if (!resultsByLoader.has(loader)) {
        resultsByLoader.set(loader, loader(source));
      }
      return resultsByLoader.get(loader) as Content;
    },
  };
  return source;
}
