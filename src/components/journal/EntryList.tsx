/** The virtualized list of journal entries, with a floating Add button and the "Saved" notice. */
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/metrics';
import type { JournalEntry } from '../../types/journal';
import Button from '../common/Button';
import EntryCard from './EntryCard';
import SavedNotice from './SavedNotice';

interface EntryListProps {
  entries: readonly JournalEntry[];
  header?: ReactNode;
  emptyState: ReactElement;
  onAdd: () => void;
}

/** Lets the last card scroll clear of the floating button, also at 200% text. */
const LIST_BOTTOM_PADDING = 100;

function renderEntry({ item }: { item: JournalEntry }): ReactElement {
  return <EntryCard entry={item} />;
}

export default function EntryList({
  entries,
  header,
  emptyState,
  onAdd,
}: EntryListProps): ReactElement {
  return (
    <View style={styles.container}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        initialNumToRender={8}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <View style={styles.overlay}>
        <SavedNotice />
        {entries.length > 0 && (
          <Button
            label="Add note"
            icon="plus"
            onPress={onAdd}
            style={styles.addButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  header: { gap: SPACING.sm },
  overlay: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  addButton: { marginLeft: 'auto', borderRadius: RADII.pill },
});
