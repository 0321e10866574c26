/** Loads the trail pattern of every gait from content/drawings/gaits. */
import { gaitPatternSchema, type GaitPattern } from '../../src/types/drawing';
import { GAITS, type Gait } from '../../src/types/observation';
import type { ContentSource } from '../content/contentSource';
import { loadFootprintForms } from './loadFootprintForms';
import { readJsonFile } from './drawingFiles';

export function loadGaitPatterns(
  source: ContentSource,
): ReadonlyMap<Gait, GaitPattern> {
  const forms = source.loadOnce(loadFootprintForms);
  const fileSchema = gaitPatternSchema.extend({
    formKey: gaitPatternSchema.shape.formKey.refine(
      formKey => forms.has(formKey),
      {
        error: issue => `"${issue.input}" is not a footprint form`,
      },
    ),
  });
  return new Map(
    GAITS.map(gait => [
      gait,
      readJsonFile(source, `drawings/gaits/${gait}.json`, fileSchema),
    ]),
  );
}
