import {SectionList, StyleSheet, View} from 'react-native';
import {
  SECTIONS,
  sectionsIn,
  type SectionName,
  type StandUpPage,
} from '../../domain/standUp/pages';
import type {LiveResource} from '../../stores/resource';
import {useIsWide} from '../../theme';
import {CardSlice, SectionLabel, Text, useNow} from '../common';
import {usePullToRefresh, WIDE_PAGE} from '../layout';
import {TopicRow} from './TopicRow';

const WIDE_COLUMNS: SectionName[][] = [
  ['Finished'],
  ['In progress', 'Moved'],
  ['Needs attention'],
];

interface PageProps {
  page: StandUpPage;
  resource: LiveResource<unknown>;
}

function TopicList({
  page,
  resource,
  names,
}: PageProps & {names: readonly SectionName[]}) {
  const now = useNow();
  return (
    <SectionList
      sections={sectionsIn(page, names)}
      keyExtractor={({entry}) => entry.item.id}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      refreshControl={usePullToRefresh(resource)}
      contentContainerStyle={styles.content}
      renderSectionHeader={({section}) => (
        <SectionLabel className="-mt-2">{section.title}</SectionLabel>
      )}
      renderItem={({item: topic, index, section: {data}}) => (
        <CardSlice first={index === 0} last={index === data.length - 1}>
          <TopicRow topic={topic} now={now} />
        </CardSlice>
      )}
      ListEmptyComponent={
        <View>
          <SectionLabel className="-mt-2">{names[0]}</SectionLabel>
          <View className="items-center rounded-lg border border-dashed border-line-bold py-8">
            <Text size="footnote" tone="ink-faint">
              Nothing to report
            </Text>
          </View>
        </View>
      }
    />
  );
}

/** One person's part of a stand-up. A wide window sets its sections side by side. */
export function PageView(props: PageProps) {
  return (
    <View className={`${WIDE_PAGE} flex-1 flex-row px-2`}>
      {(useIsWide() ? WIDE_COLUMNS : [SECTIONS]).map(names => (
        <View key={names[0]} className="flex-1">
          <TopicList {...props} names={names} />
        </View>
      ))}
    </View>
  );
}

// SectionList takes no classes.
const styles = StyleSheet.create({
  content: {paddingHorizontal: 8, paddingBottom: 24},
});
