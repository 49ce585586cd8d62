import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Content} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import {contentDetail} from '../../../stores/content/contentDetail';
import {relations} from '../../../stores/content/relations';
import {memberships} from '../../../stores/projectItem/memberships';
import {useRecords} from '../../../stores/records/recordStore';
import {useResource, type LiveResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {useConversation, type ConversationRow} from '../../conversation';
import {
  relationRows,
  relationsOnRow,
  sectionRows,
  type RelationRow,
  type SectionRow,
} from './detailRows';

export type DetailRow = SectionRow | RelationRow | ConversationRow;

const SECTION_ROWS = sectionRows(
  'heading',
  'properties',
  'description',
  'review',
);

/** The screen's rows, and its several reads summed up as one. */
export function useItemDetail(
  content: Content,
  {withProperties}: {withProperties: boolean},
): {rows: DetailRow[]; whole: LiveResource<Detail>} {
  const {id, kind} = content;
  const {readProjects} = useAccount().access;
  const detail = useResource(contentDetail, id);
  const projects = useResource(memberships, readProjects ? id : undefined);
  const ties = useResource(relations, kind === 'draft' ? undefined : id);
  const conversation = useConversation(content);

  const relatedIds = useMemo(
    () => ties.data ?? relationsOnRow(content),
    [ties.data, content],
  );
  const related = useRecords(
    useShallow(({contents}) =>
      Object.values(relatedIds)
        .flat()
        .flatMap(relatedId => contents.get(relatedId) ?? []),
    ),
  );
  const rows = useMemo(
    () => [
      ...SECTION_ROWS.filter(
        ({type}) => withProperties || type !== 'properties',
      ),
      ...relationRows(content, relatedIds, related),
      ...conversation.rows,
    ],
    [content, withProperties, relatedIds, related, conversation.rows],
  );

  const reads = [detail, projects, ties];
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
