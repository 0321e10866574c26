/** What each identification mode implements: a classifier, a trainer and an evaluator. */
import type { IdentifierCandidate } from '../src/types/identification';

/** An upright, opaque sRGB image. */
export interface DecodedImage {
  width: number;
  height: number;
  /** Row-major, interleaved RGB: `width * height * 3` bytes. */
  pixels: Uint8Array;
}

/** A rectangle in pixels. */
export interface ImageRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The server runs each classifier in a worker thread, so it may block but must use a single thread. */
export interface ImageClassifier {
  /** Larger photos are reduced to this long side while they are decoded. */
  readonly maxImageSide: number;
  /** Resolves to at most MAX_CANDIDATE_COUNT candidates in descending order of confidence. */
  classifyImage(image: DecodedImage): Promise<IdentifierCandidate[]>;
}

export interface EvaluationOptions {
  /** Holds one subdirectory of photos per label. */
  photoDirectory: string;
  /** Holds photos with no footprint and no animal, in subdirectories. */
  negativeDirectory: string | null;
  contentDirectory: string;
  /** Holds Google's pretrained files. */
  modelDirectory: string;
  reportProgress(message: string): void;
}

export interface TrainingOptions extends EvaluationOptions {
  /** Holds features, renders and checkpoints, so that an interrupted run resumes. */
  cacheDirectory: string;
  /** Receives the trained files. Null overwrites the committed ones. */
  outputDirectory: string | null;
  seed: number;
  /** Number of optimizer steps. Null selects the mode's default. */
  stepCount: number | null;
}
