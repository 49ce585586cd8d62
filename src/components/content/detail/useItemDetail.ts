import {useMemo, useState} from 'react';
import type {Content} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {contentDetail} from '../../../stores/content/contentDetail';
import {relations} from '../../../stores/content/relations';
import {useIsInNoProject} from '../../../stores/myWork/workItems';
import {useIsInHeldProject} from '../../../stores/projectItem/memberEntries';
import {memberships} from '../../../stores/projectItem/memberships';
import {useResource, type LiveResource} from '../../../stores/resource';
import {reviewSummary} from '../../../stores/review/review';
import {useAccount} from '../../../stores/scope';
import {useDebouncedValue} from '../../../stores/useDebouncedValue';
import {useConversation, type ConversationRow} from '../../conversation';
import {useRelationRows, type RelationRow} from '../relations';

const SECTIONS = ['heading', 'properties', 'description', 'review'] as const;

interface SectionRow {
  key: string;
  type: (typeof SECTIONS)[number];
  /** A section above it is still to arrive. */
  mayMove: boolean;
  /** It is still to arrive itself, or may move. */
  mayGrow: boolean;
}

export type DetailRow = SectionRow | RelationRow | ConversationRow;

const isAwaited = ({data, isLoading}: LiveResource<unknown>) =>
  isLoading && !data;

/**
 * How many sections from the top have had their first answer or failure. The next
 * one's height is unknown, so a control below it would move under the finger.
 */
function useArrivedCount(areAwaited: boolean[]) {
  const latest = [...areAwaited, true].indexOf(true);
  // A retry after a failure takes nothing off the page.
  const [count, setCount] = useState(latest);
  if (latest > count) {
    setCount(latest);
  }
  return count;
}

/** The screen's rows, and its several reads summed up as one. */
export function useItemDetail(
  content: Content,
  {withProperties}: {withProperties: boolean},
): {rows: DetailRow[]; whole: LiveResource<Detail>} {
  const {id, kind} = content;
  const {readProjects} = useAccount().access;
  const detail = useResource(contentDetail, id);
  const projects = useResource(memberships, readProjects ? id : undefined);
  const review = useResource(
    reviewSummary,
    kind === 'pull_request' ? id : undefined,
  );
  const related = useResource(relations, kind === 'draft' ? undefined : id);
  const hasProject = useIsInHeldProject(id);
  const hasNoProject = useIsInNoProject(id);
  // Each of `SECTIONS`, then the relations.
  const arrived = useArrivedCount([
    false,
    withProperties && isAwaited(projects) && !hasProject && !hasNoProject,
    ...[detail, review, related].map(isAwaited),
  ]);
  const mayMove = arrived <= SECTIONS.length;
  const relationRows = useRelationRows(content, {
    relatedIds: related.data,
    detail: detail.data,
    mayMove,
  });
  const conversation = useConversation(
    content,
    projects.data?.statusEvents,
    mayMove,
  );
  const sections = useMemo(
    () =>
      SECTIONS.map((type, index) => ({
        key: type,
        type,
        mayMove: arrived < index,
        mayGrow: arrived <= index,
      })),
    [arrived],
  );

  const latestRows = useMemo(
    () => [
      ...sections.filter(({type}) => withProperties || type !== 'properties'),
      ...relationRows,
      ...conversation.rows,
    ],
    [sections, withProperties, relationRows, conversation.rows],
  );
  // Rows are drawn in a task of their own, not in the tap's or in the one that brings their data.
  const rows = useDebouncedValue(latestRows, 0, []);

  const reads = [detail, projects, related];
  const whole = {
    ...detail,
    failure: reads.find(({failure}) => failure && failure.kind !== 'offline')
      ?.failure,
    notice: reads.find(({notice}) => notice)?.notice,
    isRefreshing: reads.some(({isRefreshing}) => isRefreshing),
    refresh: () => [...reads, conversation].forEach(({refresh}) => refresh()),
  };
  return {rows, whole};
}
