import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import {toggled} from '../../domain/lists';
import {
  useFollowedIds,
  useFollows,
} from '../../stores/preferences/followsStore';
import {useOpenedProjects} from '../../stores/project/openedProjects';
import {
  allProjectsIn,
  type ProjectDirectory,
} from '../../stores/project/projectDirectory';
import {MissingOrganization} from '../auth';
import {
  CardSlice,
  EmptyState,
  SearchField,
  SectionLabel,
  useIsScreenFocused,
} from '../common';
import {COLUMN, PAGE_LIST} from '../layout';
import {NewProjectButton} from '../projectSetup';
import {ClosedProjectsToggle, DirectoryEntry} from './DirectoryEntry';
import {directoryRows, type DirectoryRow} from './directoryRows';

/** The follows as of the last visit or search, so that a row doesn't jump from under its star. */
function useEarlierFollows(query: string): string[] {
  const ids = useFollowedIds();
  const isLoaded = useFollows(state => state.isLoaded);
  const moment = [useIsScreenFocused(), isLoaded, query].join();
  const [held, setHeld] = useState({moment, ids});
  if (held.moment !== moment) {
    setHeld({moment, ids});
  }
  return held.ids;
}

interface DirectoryListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  directory: ProjectDirectory;
}

export function DirectoryList({directory, refreshControl}: DirectoryListProps) {
  const [query, setQuery] = useState('');
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const opened = useOpenedProjects(directory);
  const followedIds = useEarlierFollows(query);
  const rows = useMemo(
    () => directoryRows(directory, query, unfolded, {opened, followedIds}),
    [directory, query, unfolded, opened, followedIds],
  );
  const list = useRef<FlashListRef<DirectoryRow>>(null);
  useScrollToTop(list);

  if (allProjectsIn(directory).length + opened.length === 0) {
    return (
      <EmptyState
        icon="square-kanban"
        title="No projects yet"
        detail="Projects that you or your organizations create on GitHub show up here."
        refreshControl={refreshControl}>
        <NewProjectButton showLabel />
        <MissingOrganization />
      </EmptyState>
    );
  }

  const search = (text: string) => {
    setQuery(text);
    list.current?.scrollToTop({animated: false});
  };
  const toggle = (key: string) => setUnfolded(keys => toggled(keys, key));

  const renderRow = (row: DirectoryRow) =>
    row.type === 'owner' ? (
      <SectionLabel>{row.title}</SectionLabel>
    ) : (
      <CardSlice first={row.first} last={row.last}>
        {row.type === 'project' ? (
          <DirectoryEntry project={row.project} />
        ) : (
          <ClosedProjectsToggle
            count={row.count}
            isUnfolded={row.isUnfolded}
            onPress={() => toggle(row.key)}
          />
        )}
      </CardSlice>
    );

  return (
    <>
      <View className={`${COLUMN} flex-row items-center gap-1 pb-1 pt-2.5`}>
        <SearchField
          label="Search projects"
          value={query}
          onChangeText={search}
          className="flex-1"
        />
        <View className="-mr-[3px]">
          <NewProjectButton />
        </View>
      </View>
      {rows.length === 0 ? (
        <EmptyState
          icon="search"
          title="No matching projects"
          detail="Try another part of its name, or its owner’s."
        />
      ) : (
        <FlashList
          {...PAGE_LIST}
          ref={list}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          refreshControl={refreshControl}
          ListFooterComponent={MissingOrganization}
          renderItem={({item}) => (
            <View className={COLUMN}>{renderRow(item)}</View>
          )}
        />
      )}
    </>
  );
}
