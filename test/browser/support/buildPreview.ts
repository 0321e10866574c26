/** Playwright's global setup: builds the preview once and passes its directory to the workers. */
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../../dev/server/viteConfig';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const ENTRY_POINTS = {
  main: require.resolve('../../../dev/browser/index.html'),
  contracts: require.resolve('../../contracts/browserEntry'),
};

export default async function buildPreview(): Promise<void> {
  const outDir = createTemporaryDirectory();
  await build(
    mergeConfig(createViteConfig('production'), {
      build: {
        outDir,
        rolldownOptions: {
          input: ENTRY_POINTS,
          output: { entryFileNames: '[name].js' },
        },
      },
    }),
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
}
