import type {ComponentProps} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import type {Measure, Tally} from '../../domain/planning/figures';
import type {Entry} from '../../domain/project';
import {withCommas} from '../../domain/text';
import {CardSlice, SectionLabel, Sheet, Text} from '../common';
import {EntryRow} from './EntryRow';

export interface EntrySection {
  title?: string;
  data: readonly Entry[];
}

export const sectionsOf = ({unfinished, finished}: Tally): EntrySection[] => [
  {title: 'Unfinished', data: unfinished},
  {title: 'Finished', data: finished},
];

interface EntryListProps {
  sections: EntrySection[];
  measure: Measure;
  emptyText?: string;
  selection?: {itemIds: readonly string[]; toggle(itemId: string): void};
}

/** Items in a sheet whose `scroll` is off. */
export function EntryList({
  sections,
  measure,
  emptyText = 'No items',
  selection,
}: EntryListProps) {
  return (
    <SectionList
      sections={sections.filter(({data}) => data.length > 0)}
      keyExtractor={({item}) => item.id}
      initialNumToRender={12}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderSectionHeader={({section: {title, data}}) =>
        title ? (
          <SectionLabel className="-mt-1.5">
            {`${title} · ${withCommas(data.length)}`}
          </SectionLabel>
        ) : null
      }
      renderItem={({item: entry, index, section}) => (
        <CardSlice first={index === 0} last={index === section.data.length - 1}>
          <EntryRow
            entry={entry}
            measure={measure}
            checked={selection?.itemIds.includes(entry.item.id)}
            onToggle={selection?.toggle}
          />
        </CardSlice>
      )}
      ListEmptyComponent={
        <Text tone="ink-faint" className="py-8 text-center">
          {emptyText}
        </Text>
      }
    />
  );
}

type EntriesSheetProps = EntryListProps &
  Omit<ComponentProps<typeof Sheet>, 'scroll'>;

/** The items behind a figure. */
export function EntriesSheet({
  sections,
  measure,
  emptyText,
  selection,
  children,
  ...sheet
}: EntriesSheetProps) {
  return (
    <Sheet {...sheet} scroll={false}>
      {children}
      <EntryList {...{sections, measure, emptyText, selection}} />
    </Sheet>
  );
}

// SectionList takes no classes. One that may grow stretches the sheet to the full height.
const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {paddingHorizontal: 16, paddingBottom: 16},
});
