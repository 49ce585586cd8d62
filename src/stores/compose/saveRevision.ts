import {revisionKey, type Revision} from '../../domain/composition';
import {saveText} from '../detail';
import type {Account} from '../scope';
import {useUnsentText} from '../unsentTextStore';

/** Saves edited text, and lets go of it only once GitHub has it. */
export async function saveRevision(
  account: Account,
  contentId: string,
  {base, ...edited}: Revision,
  {overwrite = false} = {},
): ReturnType<typeof saveText> {
  const outcome = await saveText(account, contentId, {
    original: base,
    edited,
    overwrite,
  });
  if (outcome.ok && !outcome.value.conflict) {
    await useUnsentText.of(account).getState().discard(revisionKey(contentId));
  }
  return outcome;
}
