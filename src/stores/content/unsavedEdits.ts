import {
  UnsavedEditSchema,
  type UnsavedEdit,
} from '../../domain/content/unsaved';
import {unchanged} from '../../storage/format';
import {recordsOf, useRecords, type RecordState} from '../records/recordStore';
import type {Account} from '../scope';
import {defineUnsent, useUnsentList} from '../unsentKind';

/** Edits of a title and description, by the id that the content had when each began. */
export const unsavedEdits = defineUnsent({
  name: 'edit',
  schema: UnsavedEditSchema,
  migrations: {2: unchanged},
});

/** A draft that becomes an issue gets a new id, which its item leads to. */
const findEdit = (
  edits: {id: string; value: UnsavedEdit}[],
  {items}: RecordState,
  contentId: string,
) =>
  edits.find(({id}) => id === contentId) ??
  edits.find(
    ({value: {draftItemId}}) =>
      draftItemId && items.get(draftItemId)?.contentId === contentId,
  );

export function unsavedEditOf(account: Account, contentId: string) {
  const found = findEdit(
    unsavedEdits.list(account),
    recordsOf(account),
    contentId,
  );
  return unsavedEdits.at(account, found?.id ?? contentId);
}

export function useUnsavedEdit(contentId: string): UnsavedEdit | undefined {
  const edits = useUnsentList(unsavedEdits);
  return useRecords(records => findEdit(edits, records, contentId)?.value);
}
