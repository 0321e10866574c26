/** The reducer of the marks, their selection and the undo stack. */
import type { Mark, MarkPosition, ReferenceKind } from '../../types/ruler';
import { findNextStep } from './markSequence';

interface MarkSnapshot {
  marks: readonly Mark[];
  /** -1 when there are no marks. */
  selectedIndex: number;
}

interface MarkHistory extends MarkSnapshot {
  undoStack: readonly MarkSnapshot[];
  /** Consecutive nudges of one mark share an undo step. */
  isNudging: boolean;
}

export type MarkAction =
  | { type: 'add'; position: MarkPosition; referenceKind: ReferenceKind }
  | { type: 'move'; index: number; position: MarkPosition }
  | { type: 'nudge'; position: MarkPosition }
  | { type: 'select'; index: number }
  | { type: 'undo' | 'clear' | 'clearReference' };

export const EMPTY_MARK_HISTORY: MarkHistory = {
  marks: [],
  selectedIndex: -1,
  undoStack: [],
  isNudging: false,
};

function pushSnapshot(
  { marks, selectedIndex, undoStack }: MarkHistory,
  snapshot: MarkSnapshot,
): MarkHistory {
  return {
    ...snapshot,
    undoStack: [...undoStack, { marks, selectedIndex }],
    isNudging: false,
  };
}

function addMark(
  history: MarkHistory,
  position: MarkPosition,
  referenceKind: ReferenceKind,
): MarkHistory {
  const step = findNextStep(history.marks, referenceKind);
  if (!step) {
    return history;
  }
  return pushSnapshot(history, {
    marks: [...history.marks, { ...position, role: step.role }],
    selectedIndex: history.marks.length,
  });
}

function moveMark(
  history: MarkHistory,
  index: number,
  position: MarkPosition,
): MarkHistory {
  const marks = history.marks.map((mark, markIndex) =>
    markIndex === index ? { ...mark, ...position } : mark,
  );
  return pushSnapshot(history, { marks, selectedIndex: index });
}

export function reduceMarkHistory(
  history: MarkHistory,
  action: MarkAction,
): MarkHistory {
  const { marks, selectedIndex, undoStack } = history;
  switch (action.type) {
    case 'add':
      return addMark(history, action.position, action.referenceKind);
    case 'move':
      return moveMark(history, action.index, action.position);
    case 'nudge': {
      const movedHistory = moveMark(history, selectedIndex, action.position);
      return {
        ...movedHistory,
        undoStack: history.isNudging ? undoStack : movedHistory.undoStack,
        isNudging: true,
      };
    }
    case 'select':
      return { ...history, selectedIndex: action.index, isNudging: false };
    case 'undo':
      return {
        ...history,
        ...undoStack.at(-1),
        undoStack: undoStack.slice(0, -1),
        isNudging: false,
      };
    case 'clear':
      return pushSnapshot(history, { marks: [], selectedIndex: -1 });
    case 'clearReference': {
      // The undo stack is dropped: it holds marks of the previous reference.
      const footprintMarks = marks.filter(mark => mark.role !== 'reference');
      return {
        ...EMPTY_MARK_HISTORY,
        marks: footprintMarks,
        selectedIndex: footprintMarks.length - 1,
      };
    }
  }
}
