import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {measureOf} from '../../domain/planning/figures';
import type {Project} from '../../domain/project';
import type {useArchivedItems} from '../../stores/projectItem/archivedItems';
import {useTypedMatches} from '../../stores/projectView/matches';
import {useSelection} from '../../stores/projectView/selectionStore';
import {EmptyState, Notice, SearchField} from '../common';
import {usePullToRefresh, WIDE_PAGE} from '../layout';
import {QueryNotices} from '../projectView/filter/QueryNotices';
import {ArchivedList} from './ArchivedList';

interface ArchivedItemsProps {
  project: Project;
  archive: ReturnType<typeof useArchivedItems>;
  selectionKey: string;
}

/** A project's archive with its search box. */
export function ArchivedItems({
  project,
  archive: {entries, resource},
  selectionKey,
}: ArchivedItemsProps) {
  const [query, setQuery] = useState('');
  const refreshControl = usePullToRefresh(resource);
  const itemIds = useSelection(({selected}) => selected[selectionKey]);
  const toggleIn = useSelection(state => state.toggle);
  const toggle = useCallback(
    (id: string) => toggleIn(selectionKey, [id]),
    [toggleIn, selectionKey],
  );
  const measure = useMemo(() => measureOf(project), [project]);
  // GitHub keeps no date of archiving, but that is an item's last change.
  const newestFirst = useMemo(
    () =>
      [...entries].sort(
        (a, b) => Date.parse(b.item.updatedAt) - Date.parse(a.item.updatedAt),
      ),
    [entries],
  );
  const found = useTypedMatches(project, newestFirst, query);
  const {matches, remote} = found;

  return (
    <View className={`${WIDE_PAGE} flex-1`}>
      <View className="gap-2 px-4 py-2.5">
        {resource.data?.isUnsupported && (
          <Notice
            tone="caution"
            title="This GitHub server can’t list archived items"
            detail="Only those that this device saw being archived are here."
          />
        )}
        {entries.length > 0 && (
          <SearchField
            label="Search archived items"
            value={query}
            onChangeText={setQuery}
            foundCount={query.trim() ? matches.length : undefined}
          />
        )}
        {remote.questions.length > 0 ? (
          <Notice
            tone="caution"
            title={`The archive can’t be searched by ${remote.questions.join(' or ')}`}
          />
        ) : (
          <QueryNotices found={found} />
        )}
      </View>
      {matches.length > 0 ? (
        <ArchivedList
          entries={matches}
          measure={measure}
          selection={itemIds && {itemIds, toggle}}
          refreshControl={refreshControl}
        />
      ) : (
        <EmptyState
          {...(entries.length > 0 ? NO_MATCHES : NONE)}
          refreshControl={refreshControl}
        />
      )}
    </View>
  );
}

const NO_MATCHES = {
  icon: 'search',
  title: 'No matches',
  detail: 'Try fewer words, or a filter such as is:draft.',
} as const;

const NONE = {
  icon: 'archive',
  title: 'No archived items',
  detail: 'What you archive in this project can be restored here.',
} as const;
