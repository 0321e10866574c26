/** `npm run model`: downloads Google's pretrained files into MODEL_DIRECTORY. */
import { downloadModels } from '../pretrained/downloadModels';
import { getModelDirectory } from '../pretrained/modelFiles';
import { runCommand } from './runCommand';

runCommand(() =>
  downloadModels({
    modelDirectory: getModelDirectory(),
    baseUrl: process.env.MODEL_BASE_URL || undefined,
    reportProgress: console.log,
  }),
);
