/** A contract is a list of cases that the native adapter and the browser adapter must both pass. */
import type { ReactElement } from 'react';
import type { PreviewSettings } from '../../dev/browser/previewSettings';
import type { DeviceAdapters } from '../../src/types/device';

/** Simulates the user and the operating system around the adapters. */
export interface ContractEnvironment {
  existingUrl: string;
  missingUrl: string;
  openedUrls: string[];
  sharedFileNames: string[];
  setConditions(conditions: Partial<PreviewSettings>): void;
  /** The next picker returns this many files. A count of 0 cancels it. */
  setPickedFileCount(fileCount: number): void;
  createPhotoFile(width: number, height: number): Promise<string>;
  pressButton(label: string): Promise<void>;
  renderView(element: ReactElement): Promise<void>;
}

export interface ContractCase {
  title: string;
  runCase(
    device: DeviceAdapters,
    environment: ContractEnvironment,
  ): Promise<unknown>;
  expected: unknown;
}

export type ContractTable = Partial<
  Record<keyof DeviceAdapters, ContractCase[]>
>;
