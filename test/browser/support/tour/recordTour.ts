/** Runs the whole tour and records every request that the app makes. */
import type { Browser, Request } from '@playwright/test';
import { AppPage } from '../AppPage';
import type { PreviewServer } from '../previewServer';
import { Tour, type TourOptions } from './Tour';
import { TOUR_AREAS } from './tourAreas';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
  body: Buffer | null;
}

export interface TourRecording {
  screenNames: Set<string>;
  requests: RecordedRequest[];
}

/** The preview's code, fonts and catalog, which a phone has in its app bundle. */
const APP_BUNDLE_PATH_PATTERN =
  /^\/(main\.js$|assets\/|preview\/bundled-catalog$)/;

function isNetworkRequest(request: Request, serverUrl: string): boolean {
  const { href, pathname, protocol } = new URL(request.url());
  const isAppBundleRequest =
    href.startsWith(serverUrl) &&
    (request.isNavigationRequest() || APP_BUNDLE_PATH_PATTERN.test(pathname));
  return protocol !== 'blob:' && !isAppBundleRequest;
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  return {
    method: request.method(),
    url: new URL(request.url()),
    headers: await request.allHeaders(),
    body: request.postDataBuffer(),
  };
}

export async function recordTour(
  browser: Browser,
  server: PreviewServer,
  preview: TourOptions['preview'],
): Promise<TourRecording> {
  const screenNames = new Set<string>();
  const requests: RecordedRequest[] = [];

  for (const visitArea of Object.values(TOUR_AREAS)) {
    const context = await browser.newContext({ baseURL: server.url });
    const pendingRequests: Promise<RecordedRequest>[] = [];
    // Chromium reports the files in a request body only while requests are intercepted.
    await context.route('**', route => route.continue());
    context.on('request', request => {
      if (isNetworkRequest(request, server.url)) {
        pendingRequests.push(recordRequest(request));
      }
    });
    await visitArea(
      new Tour(new AppPage(await context.newPage()), server, {
        preview,
        onStep: stepName => {
          screenNames.add(stepName.split(' ')[0]);
        },
      }),
    );
    context.removeAllListeners('request');
    requests.push(...(await Promise.all(pendingRequests)));
    await context.close();
  }
  return { screenNames, requests };
}
