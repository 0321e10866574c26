/** The order in which marks are set, and the segments that join them. */
import {
  MARK_ROLES,
  type Mark,
  type MarkRole,
  type ReferenceKind,
} from '../../types/ruler';
import { sortClockwise } from './geometry';

export interface MarkStep {
  role: MarkRole;
  /** How many marks of this role exist. */
  markCount: number;
}

export interface MarkSegment {
  role: MarkRole;
  startIndex: number;
  endIndex: number;
}

export function getRequiredMarkCount(
  role: MarkRole,
  referenceKind: ReferenceKind,
): number {
  return role === 'reference' && referenceKind === 'cardCorners' ? 4 : 2;
}

export function filterMarks<Item extends Mark>(
  marks: readonly Item[],
  role: MarkRole,
): Item[] {
  return marks.filter(mark => mark.role === role);
}

/** Returns undefined when every mark is set. */
export function findNextStep(
  marks: readonly Mark[],
  referenceKind: ReferenceKind,
): MarkStep | undefined {
  return MARK_ROLES.map(role => ({
    role,
    markCount: filterMarks(marks, role).length,
  })).find(
    ({ role, markCount }) =>
      markCount < getRequiredMarkCount(role, referenceKind),
  );
}

/** One segment for each complete pair of marks, and four for a card's outline. */
export function listSegments(
  marks: readonly Mark[],
  referenceKind: ReferenceKind,
): MarkSegment[] {
  const indexedMarks = marks.map((mark, index) => ({ ...mark, index }));
  return MARK_ROLES.flatMap(role => {
    const vertices = sortClockwise(filterMarks(indexedMarks, role));
    if (vertices.length < getRequiredMarkCount(role, referenceKind)) {
      return [];
    }
    const outline = vertices.map((vertex, vertexIndex) => ({
      role,
      startIndex: vertex.index,
      endIndex: vertices[(vertexIndex + 1) % vertices.length].index,
    }));
    return vertices.length === 2 ? [outline[0]] : outline;
  });
}
