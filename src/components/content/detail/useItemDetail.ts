import {useMemo} from 'react';
import type {Content} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {contentDetail} from '../../../stores/content/contentDetail';
import {memberships} from '../../../stores/projectItem/memberships';
import {useResource, type LiveResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {useDebouncedValue} from '../../../stores/useDebouncedValue';
import {useConversation, type ConversationRow} from '../../conversation';
import {useRelations, type RelationRow} from '../relations';

const SECTION_ROWS = (
  ['heading', 'properties', 'description', 'review'] as const
).map(type => ({key: type, type}));

export type DetailRow =
  (typeof SECTION_ROWS)[number] | RelationRow | ConversationRow;

/** The screen's rows, and its several reads summed up as one. */
export function useItemDetail(
  content: Content,
  {withProperties}: {withProperties: boolean},
): {rows: DetailRow[]; whole: LiveResource<Detail>} {
  const {id} = content;
  const {readProjects} = useAccount().access;
  const detail = useResource(contentDetail, id);
  const projects = useResource(memberships, readProjects ? id : undefined);
  const relations = useRelations(content);
  const conversation = useConversation(content, projects.data?.statusEvents);

  const latestRows = useMemo(
    () => [
      ...SECTION_ROWS.filter(
        ({type}) => withProperties || type !== 'properties',
      ),
      ...relations.rows,
      ...conversation.rows,
    ],
    [withProperties, relations.rows, conversation.rows],
  );
  // Rows are drawn in a task of their own, not in the tap's or in the one that brings their data.
  const rows = useDebouncedValue(latestRows, 0, []);

  const reads = [detail, projects, relations.read];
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
