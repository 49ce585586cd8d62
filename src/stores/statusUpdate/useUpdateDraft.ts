import {useEffect, useRef, useState} from 'react';
import {fetchPublicIds} from '../../api/github/repository/privacy';
import {sleep} from '../../api/sleep';
import type {UpdateText} from '../../domain/statusUpdate';
import {
  draftUpdate,
  repositoryIdsIn,
  type DraftSource,
} from '../../domain/statusUpdate/draft';
import {useDevice} from '../deviceStore';
import {useAccount, type Account} from '../scope';

const PRIVACY_WAIT_MS = 3_000;

/** Privacy is asked for each draft and never cached. Without an answer, every repository counts as private. */
async function prepareDraft(
  account: Account,
  source: DraftSource,
): Promise<UpdateText> {
  const ids = repositoryIdsIn(source);
  const publicIds =
    ids.length > 0 &&
    useDevice.of(account.app).getState().isOnline &&
    (await Promise.race([
      fetchPublicIds(account.github, ids),
      sleep(PRIVACY_WAIT_MS, account.signal).then(() => []),
    ]).catch(() => []));
  return draftUpdate(source, publicIds || []);
}

/** Drafts once, from the first source given, so that the text doesn't change under its reader. */
export function useUpdateDraft(source: DraftSource | undefined) {
  const account = useAccount();
  const [draft, setDraft] = useState<UpdateText>();
  const hasBegun = useRef(false);
  useEffect(() => {
    if (source && !hasBegun.current) {
      hasBegun.current = true;
      prepareDraft(account, source).then(setDraft);
    }
  }, [account, source]);
  return draft;
}
