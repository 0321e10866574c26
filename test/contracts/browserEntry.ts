/** Runs in the page: exposes a function that runs one contract case against the browser adapters. */
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createBrowserAdapters } from '../../dev/browser/adapters/createBrowserAdapters';
import {
  readPreviewSettings,
  writePreviewSettings,
} from '../../dev/browser/previewSettings';
import { DEVICE_CONTRACTS } from './deviceContracts';
import type { ContractEnvironment } from './types';

function setPickedFileCount(fileCount) {
  HTMLInputElement.prototype.click = function chooseFiles() {
    const transfer = new DataTransfer();
    Array.from({ length: fileCount }).forEach(() =>
      transfer.items.add(new File(['picked'], 'file')),
    );
    this.files = transfer.files;
    this.dispatchEvent(new Event(fileCount > 0 ? 'change' : 'cancel'));
  };
}

function createEnvironment({ fileSystem }): ContractEnvironment {
  const openedUrls = [];
  const sharedFileNames = [];
  window.open = url => openedUrls.push(url);
  HTMLAnchorElement.prototype.click = function recordDownload() {
    sharedFileNames.push(this.download);
  };
  return {
    existingUrl: '/health',
    missingUrl: '/api/missing',
    openedUrls,
    sharedFileNames,
    setPickedFileCount,
    setConditions: conditions =>
      writePreviewSettings({ ...readPreviewSettings(), ...conditions }),
    async createPhotoFile(width, height) {
      const blob = await new OffscreenCanvas(width, height)
        .getContext('2d')
        .canvas.convertToBlob();
      const path = `${fileSystem.cacheDirectory}/photo.png`;
      await fileSystem.appendBytes(
        path,
        new Uint8Array(await blob.arrayBuffer()),
      );
      return path;
    },
    async pressButton(label) {
      [...document.querySelectorAll('button')]
        .find(button => button.textContent === label)
        .click();
    },
    async renderView(element) {
      const root = createRoot(
        document.body.appendChild(document.createElement('div')),
      );
      flushSync(() => root.render(element));
    },
  };
}

window.runContractCase = async (adapterName, caseIndex) => {
  const device = await createBrowserAdapters();
  return DEVICE_CONTRACTS[adapterName][caseIndex].runCase(
    device,
    createEnvironment(device),
  );
};
