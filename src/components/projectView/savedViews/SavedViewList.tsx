import {useMemo, useState} from 'react';
import type {Project} from '../../../domain/project';
import {withCurrentNames} from '../../../domain/projectView/renames';
import {summarizeView, viewFlaws} from '../../../domain/projectView/summary';
import type {SavedView} from '../../../domain/projectView/viewConfig';
import {useFollowedIds} from '../../../stores/preferences/followsStore';
import {
  deleteView,
  saveView,
} from '../../../stores/preferences/savedViewsStore';
import {useProjectOutlines} from '../../../stores/project/projectFields';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {Card} from '../../common';
import {SavedViewRow} from './SavedViewRow';
import {ViewNameSheet} from './ViewNameSheet';

interface SavedViewListProps {
  views: SavedView[];
  onOpen(view: SavedView): void;
}

const projectIdsOf = ({scope}: SavedView, followedIds: string[]) =>
  scope.kind === 'project' ? [scope.projectId] : followedIds;

function describe(
  saved: SavedView,
  outlines: (Project | 'gone' | undefined)[],
) {
  const projects = outlines.filter(it => typeof it === 'object');
  const view = withCurrentNames(saved, {projects, entries: []});
  const canJudge = projects.length > 0 && !outlines.includes(undefined);
  const flaws = canJudge ? viewFlaws(view, projects) : [];
  const summary = summarizeView(view, projects);

  if (view.scope.kind === 'followed') {
    return {summary, flaws, scope: {icon: 'star', label: 'Followed'} as const};
  }
  return {
    summary,
    flaws: outlines.includes('gone')
      ? ['The project is gone, or you have no access']
      : flaws,
    scope: {
      icon: 'square-kanban',
      label: projects[0]?.title ?? 'One project',
    } as const,
  };
}

export function SavedViewList({views, onOpen}: SavedViewListProps) {
  const [renaming, setRenaming] = useState<SavedView>();
  const followedIds = useFollowedIds();
  const account = useAccount();
  const showToast = useToasts(state => state.show);

  const outlines = useProjectOutlines(
    useMemo(
      () => [
        ...new Set(views.flatMap(view => projectIdsOf(view, followedIds))),
      ],
      [views, followedIds],
    ),
  );

  async function restore(view: SavedView) {
    const outcome = await saveView(account, view);
    if (outcome.ok && outcome.value.name !== view.name) {
      showToast({
        message: `Restored as “${outcome.value.name}”`,
        detail: 'Another view has taken its name.',
      });
    }
  }

  async function remove(view: SavedView) {
    if ((await deleteView(account, view.id)).ok) {
      showToast({
        message: `Deleted “${view.name}”`,
        action: {label: 'Undo', run: () => restore(view)},
      });
    }
  }

  return (
    <>
      <Card>
        {views.map(view => (
          <SavedViewRow
            key={view.id}
            name={view.name}
            {...describe(
              view,
              projectIdsOf(view, followedIds).map(id => outlines.get(id)),
            )}
            onOpen={() => onOpen(view)}
            onRename={() => setRenaming(view)}
            onDelete={() => remove(view)}
          />
        ))}
      </Card>
      {renaming && (
        <ViewNameSheet
          title="Rename view"
          view={renaming}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </>
  );
}
