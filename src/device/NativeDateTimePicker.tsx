/** The system date and time picker: a dialog on Android, and a spinner in a sheet on iOS. */
import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import type { DateTimePickerProps } from '../types/deviceViews';

function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  // The library reopens its dialog whenever a prop changes, so the element is created once.
  const [picker] = useState(() => (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  ));
  return picker;
}

function IosDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <View style={styles.buttons}>
            <Button title="Cancel" color={colors.heading} onPress={onCancel} />
            <Button
              title="Done"
              color={colors.heading}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <SystemDateTimePicker
            mode={mode}
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

export default function NativeDateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDateTimePicker {...props} />
  ) : (
    <IosDateTimePicker {...props} />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    sheet: {
      alignItems: 'center',
      paddingBottom: 34,
      borderTopLeftRadius: RADII.large,
      borderTopRightRadius: RADII.large,
      backgroundColor: colors.raised,
    },
    buttons: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      justifyContent: 'space-between',
      padding: SPACING.sm,
    },
  }),
);
