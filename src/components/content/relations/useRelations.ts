import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Content} from '../../../domain/content';
import {unlessOffline} from '../../../domain/disabledReason';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {newSubIssues} from '../../../stores/content/newSubIssues';
import {relations} from '../../../stores/content/relations';
import {useRecords} from '../../../stores/records/recordStore';
import {useResource} from '../../../stores/resource';
import {useUnsentCount} from '../../../stores/unsentKind';
import {relationRows, relationsOnRow} from './relationRows';

/** The rows of what a content is tied to, and their read. Drafts have none. While they may move, they are outlines. */
export function useRelations(content: Content, mayMove: boolean) {
  const {id, kind} = content;
  const read = useResource(relations, kind === 'draft' ? undefined : id);
  const detail = useResource(contentDetail, id).data;
  const refusal = unlessOffline(useContentDisabledReason(content, 'relations'));
  const isEditable = kind === 'issue' && !refusal && !detail?.lacksSubIssues;
  const keptTitles = useUnsentCount(newSubIssues, `${id}/`);

  const ids = useMemo(
    () => read.data ?? relationsOnRow(content),
    [read.data, content],
  );
  const related = useRecords(
    useShallow(({contents}) =>
      Object.values(ids)
        .flat()
        .flatMap(relatedId => contents.get(relatedId) ?? []),
    ),
  );
  const rows = useMemo(
    () =>
      relationRows(content, ids, related, {isEditable, keptTitles, mayMove}),
    [content, ids, related, isEditable, keptTitles, mayMove],
  );
  return {rows, read};
}
