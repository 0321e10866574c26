import { EMPTY_MARK_HISTORY, reduceMarkHistory } from '../markHistory';
import { createMarkPosition } from '../markPosition';

const UNDO = { type: 'undo' };
const ALL_MARKS = [1, 2, 3, 4, 5, 6].map(x => createAction('add', x));

function createAction(type, x, index) {
  return {
    type,
    index,
    position: createMarkPosition({ x, y: 0 }, 'tap', 1),
    referenceKind: 'coin',
  };
}

function applyActions(...actions) {
  return actions.reduce(reduceMarkHistory, EMPTY_MARK_HISTORY).marks;
}

it('assigns marks to the reference, then the length, then the width', () => {
  expect(applyActions(...ALL_MARKS).map(mark => mark.role)).toEqual([
    'reference',
    'reference',
    'length',
    'length',
    'width',
    'width',
  ]);
});

it('ignores an added mark once all are set', () => {
  expect(applyActions(...ALL_MARKS, createAction('add', 7))).toHaveLength(6);
});

it('nudges the selected mark', () => {
  const marks = applyActions(
    ...ALL_MARKS,
    { type: 'select', index: 1 },
    createAction('nudge', 20),
  );
  expect(marks.map(mark => mark.x)).toEqual([1, 20, 3, 4, 5, 6]);
});

it.each([
  ['a move', [createAction('move', 30, 2)]],
  ['consecutive nudges', [createAction('nudge', 7), createAction('nudge', 8)]],
  ['a clear', [{ type: 'clear' }]],
])('undoes %s in one step', (_change, actions) => {
  expect(applyActions(...ALL_MARKS, ...actions, UNDO)).toEqual(
    applyActions(...ALL_MARKS),
  );
});

it('keeps the footprint marks when the reference is cleared', () => {
  const marks = applyActions(...ALL_MARKS, { type: 'clearReference' });
  expect(marks.map(mark => mark.x)).toEqual([3, 4, 5, 6]);
});

it('does not restore the marks of a previous reference on undo', () => {
  expect(
    applyActions(...ALL_MARKS, { type: 'clearReference' }, UNDO),
  ).toHaveLength(4);
});
