/** `npm run catalog:build`: checks content/ and writes the catalog that ships in the app. */
import { formatFileSize } from '../../src/domain/units/formatNumber';
import { writeBundledCatalog } from '../buildCatalog';
import { runCommand } from './commandLine';

runCommand(() => {
  const chunkTexts = Object.values(writeBundledCatalog());
  const sizeText = formatFileSize(chunkTexts.join('').length);
  console.log(`Built ${chunkTexts.length} chunks, ${sizeText}`);
});
