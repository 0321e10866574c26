/** Opens the scan or the ruler on a journal photo, so that the result returns to its entry. */
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../context/DependencyContext';
import { createObservationPhoto } from '../services/journalPhotoService';
import { useAppNavigation } from './useAppNavigation';

type PhotoTool = keyof typeof TOOL_ROUTE_NAMES;

interface PhotoTools {
  isPreparing: boolean;
  openTool(tool: PhotoTool): void;
}

const TOOL_ROUTE_NAMES = { scan: 'ScanFraming', ruler: 'Ruler' } as const;

export function usePhotoTools(
  entryId: string,
  photoPath: string,
  onNavigate: () => void,
): PhotoTools {
  const device = useDevice();
  const navigation = useAppNavigation();
  const preparation = useMutation({
    mutationFn: () => createObservationPhoto(device, photoPath),
    onError: () =>
      device.dialog.showMessage(
        'Photo not opened',
        'It may be damaged, or the phone may be out of space.',
      ),
  });

  function openTool(tool: PhotoTool): void {
    preparation.mutate(undefined, {
      onSuccess: photo => {
        onNavigate();
        // The result finds this editor by its entryId param, which a new entry lacks.
        navigation.setParams({ entryId });
        navigation.push(TOOL_ROUTE_NAMES[tool], {
          observation: { source: tool, journalEntryId: entryId, photo },
        });
      },
    });
  }

  return { isPreparing: preparation.isPending, openTool };
}
