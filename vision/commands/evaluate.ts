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
  const { mode, options } = parseArguments(process.argv.slice(2), 'negatives');
  console.log(formatReport(await EVALUATORS[mode](options)));
});
