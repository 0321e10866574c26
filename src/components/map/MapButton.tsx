/** An icon button that floats over a map. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import IconButton from '../common/IconButton';

type MapButtonProps = ComponentProps<typeof IconButton>;

export default function MapButton({
  style,
  ...buttonProps
}: MapButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton {...buttonProps} color="text" style={[styles.button, style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.translucentPanel,
    },
  }),
);
