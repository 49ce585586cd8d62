import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import {disabledText} from '../../domain/disabledReason';
import type {Measure} from '../../domain/planning/figures';
import {titleOf, type Entry} from '../../domain/project';
import {useIsPending} from '../../stores/edit';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {restoreEntry} from '../../stores/projectItem/membershipEdits';
import {useAccount} from '../../stores/scope';
import {useIsWide} from '../../theme';
import {CardSlice, IconButton} from '../common';
import {PAGE_LIST} from '../layout';
import {EntryRow} from '../planning/EntryRow';

interface ArchivedListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  entries: readonly Entry[];
  measure: Measure;
  /** Given in select mode. */
  selection?: {itemIds: readonly string[]; toggle(itemId: string): void};
}

function RestoreButton({entry}: {entry: Entry}) {
  const account = useAccount();
  const reason = useProjectDisabledReason(entry.project);
  const isPending = useIsPending(entry.item.id, 'archived');
  return (
    <View className="-ml-1.5 pr-2.5">
      <IconButton
        icon="archive-restore"
        label={`Restore ${titleOf(entry)}`}
        disabled={isPending || Boolean(reason)}
        hint={disabledText(reason)}
        onPress={() => restoreEntry(account, entry)}
      />
    </View>
  );
}

/** One card of rows, or two columns of cards in a wide window. */
export function ArchivedList({
  entries,
  measure,
  selection,
  refreshControl,
}: ArchivedListProps) {
  const isWide = useIsWide();
  return (
    <FlashList
      {...PAGE_LIST}
      key={String(isWide)}
      data={entries}
      numColumns={isWide ? 2 : 1}
      keyExtractor={({item}) => item.id}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      renderItem={({item: entry, index}) => (
        <View className={isWide ? 'flex-1 px-1.5 pb-2.5' : 'px-1.5'}>
          <CardSlice
            first={isWide || index === 0}
            last={isWide || index === entries.length - 1}
            className="grow flex-row items-center">
            <View className="flex-1">
              <EntryRow
                entry={entry}
                measure={measure}
                marksArchived={false}
                checked={selection?.itemIds.includes(entry.item.id)}
                onToggle={selection?.toggle}
              />
            </View>
            {!selection && <RestoreButton key={entry.item.id} entry={entry} />}
          </CardSlice>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 10, paddingBottom: 24},
});
