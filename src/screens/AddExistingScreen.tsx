import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button, EmptyState, SearchField, Spinner} from '../components/common';
import {CandidateRow, useAdditions} from '../components/content/editor';
import {
  COLUMN,
  PAGE_LIST,
  ResourceView,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {disabledText} from '../domain/disabledReason';
import {useProjectDisabledReason} from '../stores/edit/disabledReasons';
import {MAX_SELECTED} from '../stores/projectView/selectionStore';
import {useProjectEntries} from '../stores/records/entries';
import {useProject} from '../stores/records/recordStore';
import {useContentSearch} from '../stores/search/contentSearch';

function progressText(count: number, done?: number): string | undefined {
  if (done !== undefined) {
    return `Adding… ${done} of ${count}`;
  }
  return count > 0
    ? `${count} selected · Up to ${MAX_SELECTED} at a time`
    : undefined;
}

export function AddExistingScreen({route}: ScreenProps<'AddExisting'>) {
  const {projectId} = route.params;
  const project = useProject(projectId);
  const disabledReason = useProjectDisabledReason(project);
  const entries = useProjectEntries(projectId);
  const presentIds = useMemo(
    () => new Set(entries.map(({item}) => item.contentId)),
    [entries],
  );
  const [text, setText] = useState('');
  const search = useContentSearch(text);
  const {chosen, toggle, add, done} = useAdditions(project);
  const isChosen = (id: string) => chosen.some(content => content.id === id);
  const isAdding = done !== undefined;
  const isFull = chosen.length >= MAX_SELECTED;

  return (
    <Screen
      title="Add existing"
      subtitle={progressText(chosen.length, done) ?? project?.title}
      bottomBar={
        <Button
          label="Add to project"
          busy={isAdding}
          disabled={chosen.length === 0 || Boolean(disabledReason)}
          hint={disabledText(disabledReason)}
          onPress={add}
        />
      }>
      <View className={`${COLUMN} pt-2.5`}>
        <SearchField
          label="Search issues and pull requests"
          placeholder="Search by text, number or link"
          value={text}
          onChangeText={setText}
        />
      </View>
      <ResourceView resource={search}>
        {ids =>
          ids.length === 0 ? (
            <EmptyState
              icon="search"
              title="No matches"
              detail="Try whole words, a number such as #12, owner/repo#12, or a pasted link."
            />
          ) : (
            <FlashList
              {...PAGE_LIST}
              data={ids}
              keyExtractor={id => id}
              keyboardDismissMode="on-drag"
              onEndReached={search.loadMore}
              ListFooterComponent={
                search.isLoading ? (
                  <View className="pt-4">
                    <Spinner />
                  </View>
                ) : null
              }
              renderItem={({item: id, index}) => (
                <CandidateRow
                  id={id}
                  first={index === 0}
                  last={index === ids.length - 1}
                  isChosen={isChosen(id)}
                  isPresent={presentIds.has(id)}
                  disabled={isAdding || (isFull && !isChosen(id))}
                  onToggle={toggle}
                />
              )}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
