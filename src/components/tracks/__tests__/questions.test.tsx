/** Tests that every image option refers to a drawing that the catalog contains. */
import { bundledCatalog } from '../../../../test/support/bundledCatalog';
import { getDrawingChunkName } from '../../../domain/drawing/chunkNames';
import {
  CLAW_QUESTION,
  SHAPE_QUESTION,
  TOE_COUNT_QUESTION,
} from '../footprintQuestions';
import {
  CONTINENT_QUESTION,
  createSizeClassQuestion,
  TYPE_QUESTION,
} from '../speciesQuestions';

function listMissingKeys(questions, drawingKind, keyPropName) {
  return questions
    .flatMap(question => question.options)
    .map(option => option.image.props[keyPropName])
    .filter(key => !(getDrawingChunkName(drawingKind, key) in bundledCatalog));
}

describe('image options', () => {
  it('use only footprint forms of the catalog', () => {
    const questions = [SHAPE_QUESTION, TOE_COUNT_QUESTION, CLAW_QUESTION];
    expect(listMissingKeys(questions, 'footprint', 'formKey')).toEqual([]);
  });

  it('use only silhouettes of the catalog', () => {
    const questions = [
      TYPE_QUESTION,
      CONTINENT_QUESTION,
      createSizeClassQuestion('metric'),
    ];
    expect(listMissingKeys(questions, 'silhouette', 'silhouetteKey')).toEqual(
      [],
    );
  });
});
