/** A search field with a clear button. */
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchBoxProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export default function SearchBox({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: 12,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
    },
  }),
);
