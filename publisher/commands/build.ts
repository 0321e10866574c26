/** `npm run catalog:build`: checks content/ and writes the catalog that ships in the app. */
import { formatFileSize } from '../../src/domain/units/formatNumber';
import { CONTENT_DIRECTORY, writeBundledCatalog } from '../buildCatalog';
import { createContentSource } from '../content/contentSource';
import { runCommand } from './commandLine';

runCommand(() => {
  const source = createContentSource(CONTENT_DIRECTORY);
  const chunkTexts = Object.values(writeBundledCatalog(source));
  const sizeText = formatFileSize(chunkTexts.join('').length);
  console.log(`Built ${chunkTexts.length} chunks, ${sizeText}`);
});
