/** Controls for the simulated device: connection, permissions, position, tilt and camera. */
import { fromByteArray } from 'base64-js';
import { useState, type ReactElement } from 'react';
import type { Coordinates } from '../../../src/types/geography';
import { encodeJpeg } from '../adapters/BrowserImageProcessor';
import {
  readPreviewSettings,
  writePreviewSettings,
  type PreviewSettings,
} from '../previewSettings';

interface DevicePanelProps {
  onRelaunchApp: () => void;
  onResumeApp: () => void;
}

const SWITCHES = [
  { name: 'isOffline', label: 'Offline', needsRelaunch: false },
  {
    name: 'isCameraDenied',
    label: 'Camera permission denied',
    needsRelaunch: false,
  },
  {
    name: 'isLocationDenied',
    label: 'Location permission denied',
    needsRelaunch: false,
  },
  { name: 'isLargeText', label: 'Text at 200%', needsRelaunch: true },
  {
    name: 'usesLiveServices',
    label: 'Live services instead of sample data',
    needsRelaunch: true,
  },
] as const;

const POSITIONS: Record<string, Coordinates | null> = {
  'From the browser': null,
  'Estes Park, Colorado': { lat: 40.377, lon: -105.522 },
  'Skukuza, South Africa': { lat: -24.996, lon: 31.592 },
  'Białowieża, Poland': { lat: 52.701, lon: 23.867 },
  'Hobart, Australia': { lat: -42.881, lon: 147.325 },
};

/** Keeps the data URL within the localStorage quota. */
const CAMERA_PHOTO_WIDTH_PX = 1600;

async function convertToDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file, {
    resizeWidth: CAMERA_PHOTO_WIDTH_PX,
    resizeQuality: 'high',
  });
  const jpeg = await encodeJpeg(bitmap, bitmap.width, bitmap.height);
  return `data:image/jpeg;base64,${fromByteArray(
    new Uint8Array(await jpeg.arrayBuffer()),
  )}`;
}

export default function DevicePanel({
  onRelaunchApp,
  onResumeApp,
}: DevicePanelProps): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);

  function changeSettings(
    changes: Partial<PreviewSettings>,
    needsRelaunch: boolean = false,
  ): void {
    const nextSettings = { ...settings, ...changes };
    writePreviewSettings(nextSettings);
    setSettings(nextSettings);
    if (needsRelaunch) {
      onRelaunchApp();
    } else {
      onResumeApp();
    }
  }

  async function handleCameraPhotoChange(
    file: File | undefined,
  ): Promise<void> {
    changeSettings({
      cameraPhotoUrl: file ? await convertToDataUrl(file) : null,
    });
  }

  return (
    <>
      {SWITCHES.map(({ name, label, needsRelaunch }) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={event =>
              changeSettings({ [name]: event.target.checked }, needsRelaunch)
            }
          />
          {label}
        </label>
      ))}
      {!settings.usesLiveServices && (
        <p>Forecasts, sounds and videos are sample data.</p>
      )}
      <label>
        Position
        <select
          value={JSON.stringify(settings.coordinates)}
          onChange={event =>
            changeSettings({ coordinates: JSON.parse(event.target.value) })
          }
        >
          {Object.entries(POSITIONS).map(([label, coordinates]) => (
            <option key={label} value={JSON.stringify(coordinates)}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={settings.tiltDegrees !== null}
          onChange={event =>
            changeSettings({ tiltDegrees: event.target.checked ? 0 : null })
          }
        />
        Motion sensor
      </label>
      <label>
        Tilt: {settings.tiltDegrees ?? 0}°
        <input
          type="range"
          max={45}
          value={settings.tiltDegrees ?? 0}
          onChange={event =>
            changeSettings({ tiltDegrees: Number(event.target.value) })
          }
        />
      </label>
      <label>
        Photo to show instead of the webcam
        <input
          type="file"
          accept="image/*"
          onChange={event => handleCameraPhotoChange(event.target.files?.[0])}
        />
      </label>
      {settings.cameraPhotoUrl && (
        <button onClick={() => changeSettings({ cameraPhotoUrl: null })}>
          Use the webcam
        </button>
      )}
    </>
  );
}
