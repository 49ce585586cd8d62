import {useIsWide} from '../../../../theme';
import {EmptyState} from '../../../common';
import type {LayoutProps} from '../types';
import {SectionedList} from './SectionedList';

const NO_ITEMS = (
  <EmptyState
    icon="square-kanban"
    title="No items yet"
    detail="Issues, pull requests and drafts show up here once they’re added."
  />
);

export function ListLayout({
  view,
  refreshControl,
  revealedId,
  isComplete,
}: LayoutProps) {
  return (
    <SectionedList
      // Moving the tab bar resets a list's scroll position without telling it.
      key={String(useIsWide())}
      view={view}
      refreshControl={refreshControl}
      revealedId={revealedId}
      footer={view.totalCount === 0 && isComplete ? NO_ITEMS : undefined}
    />
  );
}
