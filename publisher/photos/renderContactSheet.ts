/** Renders the HTML page on which an editor checks each imported photo against its subject and credit. */
import escapeHtml from 'escape-html';
import { formatPhotoCredit } from '../../src/domain/photos/catalogPhotos';
import { formatCount } from '../../src/domain/units/formatNumber';
import { DAYLIGHT_COLORS } from '../../src/theme/colors';
import type { ContentIssue } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { loadParks } from '../parks/loadParks';
import { loadSpecies } from '../species/loadSpecies';
import { loadImportedPhotos, type ImportedPhoto } from './loadImportedPhotos';

const STYLE_SHEET = `
body { margin: 24px; font: 14px/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
  color: ${DAYLIGHT_COLORS.text}; background: ${DAYLIGHT_COLORS.page} }
main { display: grid; grid-template-columns: repeat(auto-fill, minmax(270px, 1fr)); gap: 12px }
figure { margin: 0; background: ${DAYLIGHT_COLORS.card}; border: 1px solid ${DAYLIGHT_COLORS.hairline} }
figure > img { display: block; width: 100%; height: 200px; object-fit: contain; background: ${DAYLIGHT_COLORS.raised} }
figcaption { display: flex; gap: 10px; padding: 10px }
figcaption img { width: 56px; height: 56px; border-radius: 6px }
a { color: ${DAYLIGHT_COLORS.highlight} }
li { color: ${DAYLIGHT_COLORS.error} }`;

function loadSubjectNames(source: ContentSource): Map<string, string> {
  const { species } = source.loadOnce(loadSpecies);
  const parks = source.loadOnce(loadParks);
  return new Map([
    ...species.map(
      record => [record.scientificName, record.commonName] as const,
    ),
    ...parks.map(park => [park.id, park.name] as const),
  ]);
}

function renderFigure(source: ContentSource, photo: ImportedPhoto): string {
  const name = escapeHtml(source.loadOnce(loadSubjectNames).get(photo.subject));
  const credit = escapeHtml(formatPhotoCredit(photo));
  const linkedCredit = photo.sourcePageUrl
    ? `<a href="${escapeHtml(photo.sourcePageUrl)}">${credit}</a>`
    : credit;
  return `<figure>
<img loading="lazy" src="${photo.imageKey}" alt="${name}">
<figcaption>
<img src="data:image/jpeg;base64,${photo.thumbnailBase64}" alt="Thumbnail">
<div><b>${name}</b><br><i>${escapeHtml(photo.subject)}</i> · ${
    photo.kind
  } · row ${photo.rowNumber}<br>${linkedCredit}</div>
</figcaption>
</figure>`;
}

function renderFailures(failures: readonly ContentIssue[]): string {
  if (failures.length === 0) {
    return '';
  }
  const heading = `${formatCount(failures.length, 'row')} not copied`;
  const items = failures.map(
    ({ rowNumber, message }) =>
      `<li>Row ${rowNumber}: ${escapeHtml(message)}</li>`,
  );
  return `<h2>${heading}</h2><ul>${items.join('\n')}</ul>`;
}

/** Image URLs are relative to the photo cache directory. */
export function renderContactSheet(
  source: ContentSource,
  failures: readonly ContentIssue[],
): string {
  const photos = source.loadOnce(loadImportedPhotos);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Pugmark contact sheet</title>
<style>${STYLE_SHEET}</style>
<h1>Contact sheet</h1>
<p>Check that each picture shows its subject, and that the source page gives the same author and licence.
To drop a photo, delete its row from photos.csv.</p>
${renderFailures(failures)}
<h2>${formatCount(photos.length, 'photo')}</h2>
<main>${photos.map(photo => renderFigure(source, photo)).join('\n')}</main>
</html>`;
}
