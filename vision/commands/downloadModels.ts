/** `npm run model`: downloads Google's pretrained files into MODEL_DIRECTORY. */
import { downloadModels } from '../pretrained/downloadModels';
import { getModelDirectory, runCommand } from './runCommand';

runCommand(() =>
  downloadModels({
    modelDirectory: getModelDirectory(),
    baseUrl: process.env.MODEL_BASE_URL || undefined,
    reportProgress: console.log,
  }),
);
