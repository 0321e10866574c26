/** Tests that documents do not affect each other through their shared fonts. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { renderPdf } from '../renderPdf';
import { readPdf } from './readPdf';

async function roundTripText(text: string) {
  const bytes = await renderPdf({ title: 'Test' }, document =>
    document.text(text),
  );
  return (await readPdf(bytes)).text;
}

it('keeps a letter searchable after an earlier document embedded it as part of an accented one', async () => {
  await roundTripText('ž');
  assert.equal(await roundTripText('z'), 'z');
});
