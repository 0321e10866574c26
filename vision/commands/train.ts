/** `npm run train`: rebuilds one mode's model from content/ and a directory of labeled photos. */
import { trainAnimalModel } from '../animals/training/trainAnimalModel';
import { trainFootprintModel } from '../footprints/trainFootprintModel';
import { parseArguments } from './parseArguments';
import { runCommand } from './runCommand';

const TRAINERS = { print: trainFootprintModel, animal: trainAnimalModel };

runCommand(async () => {
  const { mode, options } = parseArguments(
    process.argv.slice(2),
    'negatives-train',
  );
  await TRAINERS[mode](options);
});
