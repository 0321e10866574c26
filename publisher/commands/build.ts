/** `npm run catalog:build`: checks content/ and writes the catalog that ships in the app. */
import { formatFileSize } from '../../src/domain/units/formatNumber';
import { writeBundledCatalog } from '../buildCatalog';
import { ContentError } from '../content/ContentError';

try {
  const chunkTexts = Object.values(writeBundledCatalog());
  console.log(
    `Built ${chunkTexts.length} chunks, ${formatFileSize(
      chunkTexts.join('').length,
    )}`,
  );
} catch (error) {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
