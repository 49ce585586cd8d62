import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Content} from '../../../domain/content';
import type {Detail, Relations} from '../../../domain/content/detail';
import {unlessOffline} from '../../../domain/disabledReason';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {newSubIssues} from '../../../stores/content/newSubIssues';
import {useRecords} from '../../../stores/records/recordStore';
import {useUnsentCount} from '../../../stores/unsentKind';
import {relationRows, relationsOnRow} from './relationRows';

interface Known {
  relatedIds?: Relations;
  detail?: Detail;
  /** The rows are outlines for that long. */
  mayMove: boolean;
}

/** The rows of what a content is tied to. Drafts have none. */
export function useRelationRows(
  content: Content,
  {relatedIds, detail, mayMove}: Known,
) {
  const {id, kind} = content;
  const refusal = unlessOffline(useContentDisabledReason(content, 'relations'));
  const isEditable = kind === 'issue' && !refusal && !detail?.lacksSubIssues;
  const keptTitles = useUnsentCount(newSubIssues, `${id}/`);

  const ids = useMemo(
    () => relatedIds ?? relationsOnRow(content),
    [relatedIds, content],
  );
  const related = useRecords(
    useShallow(({contents}) =>
      Object.values(ids)
        .flat()
        .flatMap(relatedId => contents.get(relatedId) ?? []),
    ),
  );
  return useMemo(
    () =>
      relationRows(content, ids, related, {isEditable, keptTitles, mayMove}),
    [content, ids, related, isEditable, keptTitles, mayMove],
  );
}
