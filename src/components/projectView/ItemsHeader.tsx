import clsx from 'clsx';
import {View} from 'react-native';
import type {ProjectItems} from '../../stores/projectItem/sync/projectItems';
import type {ItemView} from '../../stores/projectView/itemView';
import {useIsWide} from '../../theme';
import {ProgressBar} from '../common';
import {GroupShares} from './layouts/list/GroupShares';
import {ProjectNotices} from './ProjectNotices';
import {Toolbar, useIsToolbarOnTop} from './toolbar/Toolbar';
import {ViewBar} from './toolbar/ViewBar';

/** What stands between the top bar and the items. */
export function ItemsHeader({
  view,
  items,
}: {
  view: ItemView;
  items: ProjectItems;
}) {
  const {entries, expectedCount, isComplete, resource} = items;
  const isWide = useIsWide();
  const hasToolbar = !useIsToolbarOnTop();
  return (
    <>
      <View className={clsx('pt-2', hasToolbar && 'pl-4 pr-[13px]')}>
        {hasToolbar && <Toolbar view={view} />}
      </View>
      <ViewBar view={view} isLoading={!isComplete} />
      <View className="h-2 justify-end px-4">
        {!isComplete && resource.isLoading ? (
          <ProgressBar
            label="Loading items"
            value={entries.length / expectedCount}
            className={clsx(isWide && 'mb-1')}
          />
        ) : (
          !isWide && <GroupShares groups={view.groups} />
        )}
      </View>
      <ProjectNotices items={items} />
    </>
  );
}
