import {useMemo, useState} from 'react';
import {useArchivedItems} from '../projectItem/archivedItems';
import {useProjectItems} from '../projectItem/sync/projectItems';
import {useRecords} from '../records/recordStore';
import {useWithCompanion, type LiveResource} from '../resource';
import {useCurrentBlockers} from './useCurrentBlockers';
import {
  useFigures,
  useMeasuredItems,
  type Figures,
  type MeasuredItems,
} from './useFigures';

/** Why figures are partial. `opening` lasts for one read of the cache or of GitHub. */
export type Gap =
  'opening' | 'loading' | 'items' | 'archive' | 'archiveUnsupported';

export interface PlannedItems extends MeasuredItems {
  gap?: Gap;
}

export interface Planning extends PlannedItems, Figures {}

/** All of a project's items, the archived ones too, without the cost of counting them. */
export function usePlannedItems(projectId: string): LiveResource<PlannedItems> {
  const items = useProjectItems([projectId]);
  const archive = useArchivedItems(projectId);
  const [project] = items.projects;
  const archived = archive.resource.data;
  useCurrentBlockers(items.entries);

  // A resource shows while its records are still coming out of the cache.
  const isAllHeld = useRecords(({orders, items: held}) => {
    const order = orders.get(projectId) ?? [];
    return (
      order.length === items.entries.length || order.every(id => held.has(id))
    );
  });
  const isArchiveHeld = useRecords(({items: held}) =>
    (archived?.itemIds ?? []).every(id => held.has(id)),
  );

  function findGap(): Gap | undefined {
    const {isLoading, isPartial} = archive.resource;
    if (!items.isComplete) {
      return items.resource.isLoading ? 'loading' : 'items';
    }
    if (!isAllHeld) {
      return items.resource.isLoading ? 'opening' : 'items';
    }
    if (isPartial) {
      return isLoading ? 'loading' : 'archive';
    }
    if (!archived || (isLoading && !isArchiveHeld)) {
      return isLoading ? 'opening' : 'archive';
    }
    return archived.isUnsupported ? 'archiveUnsupported' : undefined;
  }
  const gap = findGap();

  // The archive joins in one go, or each chunk from the cache would redo the figures.
  const [hasOpened, setHasOpened] = useState(gap !== 'opening');
  if (!hasOpened && gap !== 'opening') {
    setHasOpened(true);
  }
  const measured = useMeasuredItems(
    project,
    items.entries,
    hasOpened ? archive.entries : undefined,
  );

  const data = useMemo(() => measured && {...measured, gap}, [measured, gap]);
  return useWithCompanion(
    {...items.resource, data, notice: items.loads[0]?.notice},
    archive.resource,
  );
}

/** A project's figures from the cache at once, kept up to date with its items. */
export function usePlanning(projectId: string): LiveResource<Planning> {
  const resource = usePlannedItems(projectId);
  const items = resource.data;
  const figures = useFigures(items);
  const data = useMemo(
    () => items && figures && {...items, ...figures},
    [items, figures],
  );
  return {...resource, data};
}
