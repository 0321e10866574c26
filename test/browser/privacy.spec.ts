/** Checks every request that the app makes during a tour of all its screens. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  recordTour,
  type RecordedRequest,
  type TourRecording,
} from './support/tour/recordTour';
import { USER_COORDINATES, USER_ENTRY_TEXT } from './support/tour/Tour';

const TOUR_TIMEOUT_MS = 300_000;

/** The preview serves each service under a path. Its video player makes no request. */
const RECIPIENTS_BY_PATH = {
  'api/v1/identify': 'backend',
  'api/v1/media/': 'media storage',
  'mock/map/': 'Mapbox',
  'mock/open-meteo/': 'Open-Meteo',
  'mock/xeno-canto/': 'Xeno-canto',
};

/** Headers that describe the content or the browser, and hold nothing about the user. */
const STANDARD_HEADER_PATTERN =
  /^(accept.*|cache-control|content-type|origin|referer|sec-.*|user-agent)$/;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

function listScreenNames() {
  return readdirSync(path.join(__dirname, '../../src/screens'))
    .filter(fileName => fileName.endsWith('Screen.tsx'))
    .map(fileName => path.basename(fileName, 'Screen.tsx'));
}

function getRecipient({ url }: RecordedRequest, serverUrl: string) {
  const match = Object.entries(RECIPIENTS_BY_PATH).find(([servicePath]) =>
    url.href.startsWith(serverUrl + servicePath),
  );
  return match?.[1] ?? url.href;
}

function formatRequest({ url, headers, body }: RecordedRequest) {
  return [
    decodeURIComponent(url.pathname),
    ...url.searchParams.values(),
    ...Object.values(headers),
    body,
  ].join('\n');
}

/** The tolerance also matches a rounded coordinate. */
function isUserCoordinate(numberText: string) {
  return Object.values(USER_COORDINATES).some(
    coordinate => Math.abs(Math.abs(coordinate) - Number(numberText)) < 0.5,
  );
}

function parseForm({ headers, body }: RecordedRequest) {
  return new Response(body, { headers }).formData();
}

test.describe('a tour of the app online', () => {
  // One worker runs these tests, so they share one tour.
  test.describe.configure({ mode: 'default' });
  let screenNames: TourRecording['screenNames'];
  let requests: RecordedRequest[];
  let uploads: RecordedRequest[];

  test.beforeAll(async ({ browser, server }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    ({ screenNames, requests } = await recordTour(browser, server, {}));
    uploads = requests.filter(({ method }) => method !== 'GET');
  });

  test('visits every screen', () => {
    expect(screenNames).toEqual(new Set(listScreenNames()));
  });

  test('contacts only the known services', ({ server }) => {
    const recipients = requests.map(request =>
      getRecipient(request, server.url),
    );
    expect(new Set(recipients)).toEqual(
      new Set(Object.values(RECIPIENTS_BY_PATH)),
    );
  });

  test('sends only the query parameters of the forecast and the sound search', () => {
    const names = requests.flatMap(({ url }) => [...url.searchParams.keys()]);
    expect(new Set(names)).toEqual(
      new Set([
        'latitude',
        'longitude',
        'daily',
        'timezone',
        'query',
        'key',
        'per_page',
      ]),
    );
  });

  test('sends no coordinate of the user', () => {
    const numbers = requests.flatMap(
      request => formatRequest(request).match(/\d+\.\d+/g) ?? [],
    );
    expect(numbers.filter(isUserCoordinate)).toEqual([]);
  });

  test('sends no journal text', () => {
    expect(
      requests.filter(request =>
        formatRequest(request).includes(USER_ENTRY_TEXT),
      ),
    ).toEqual([]);
  });

  test('sends no UUID', () => {
    expect(
      requests.filter(request => UUID_PATTERN.test(formatRequest(request))),
    ).toEqual([]);
  });

  test('sends no cookie, credential or custom header', () => {
    const names = requests.flatMap(({ headers }) => Object.keys(headers));
    expect(names.filter(name => !STANDARD_HEADER_PATTERN.test(name))).toEqual(
      [],
    );
  });

  test('uploads only for each of its three scans', () => {
    expect(uploads.map(({ url }) => url.pathname)).toEqual(
      Array(3).fill('/api/v1/identify'),
    );
  });

  test('uploads only the mode and the image', async () => {
    for (const upload of uploads) {
      expect([...(await parseForm(upload)).keys()]).toEqual(['mode', 'image']);
    }
  });

  test('uploads images without metadata', async () => {
    for (const upload of uploads) {
      const image = (await parseForm(upload)).get('image') as File;
      const { exif, xmp, iptc } = await sharp(
        await image.arrayBuffer(),
      ).metadata();
      expect({ exif, xmp, iptc }).toEqual({});
    }
  });
});

test('makes no request during a tour of the app offline', async ({
  browser,
  server,
}) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const { requests } = await recordTour(browser, server, { isOffline: true });
  expect(requests).toEqual([]);
});
