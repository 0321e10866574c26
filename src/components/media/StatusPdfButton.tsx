/** Opens a species' PDF on habitat and status. */
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSpeciesMedia } from '../../hooks/useSpeciesMedia';
import type { SpeciesProfile } from '../../types/speciesProfile';
import Button from '../common/Button';
import QueryBoundary from '../common/QueryBoundary';

interface StatusPdfButtonProps {
  species: SpeciesProfile;
}

export default function StatusPdfButton({
  species,
}: StatusPdfButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const mediaQuery = useSpeciesMedia(species.id);
  return (
    <QueryBoundary query={mediaQuery}>
      {media =>
        media && (
          <Button
            label="Status PDF"
            icon="file-document-outline"
            variant="secondary"
            onPress={() =>
              navigation.push('PdfViewer', {
                title: species.commonName,
                mediaKey: media.statusPdfKey,
              })
            }
          />
        )
      }
    </QueryBoundary>
  );
}
