/** `npm run eval`: scores one mode's committed model on a directory of labeled photos. */
import { evaluateAnimalModel } from '../animals/evaluateAnimalModel';
import { formatReport } from '../evaluation/formatReport';
import { evaluateFootprintModel } from '../footprints/evaluateFootprintModel';
import { parseArguments } from './parseArguments';
import { runCommand } from './runCommand';

const EVALUATORS = {
  print: evaluateFootprintModel,
  animal: evaluateAnimalModel,
};

runCommand(async () => {
  const { mode, minAccuracy, options } = parseArguments(
    process.argv.slice(2),
    'negatives',
  );
  const metrics = await EVALUATORS[mode](options);
  console.log(formatReport(metrics));
  const [{ name, value }] = metrics;
  if (value < minAccuracy) {
    throw new Error(
      `"${name}" must be at least ${minAccuracy}, received ${value}`,
    );
  }
});
