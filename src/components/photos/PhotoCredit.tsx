/** A photo's author and license, linked to its source page where it has one. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPhotoCredit } from '../../domain/photos/catalogPhotos';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACING } from '../../theme/metrics';
import type { CatalogPhoto } from '../../types/photo';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

interface PhotoCreditProps {
  label: string;
  photo: CatalogPhoto;
}

export default function PhotoCredit({
  label,
  photo,
}: PhotoCreditProps): ReactElement {
  const openLink = useOpenLink();
  const { sourcePageUrl } = photo;
  const creditText = (
    <AppText variant="detail" color="secondaryText" style={styles.text}>
      {label}: {formatPhotoCredit(photo)}
    </AppText>
  );
  if (sourcePageUrl === null) {
    return creditText;
  }
  return (
    <Touchable
      role="link"
      onPress={() => openLink(sourcePageUrl)}
      style={styles.link}
    >
      {creditText}
      <Icon name="open-in-new" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
