import {fetchContentRows} from '../../../api/github/content/contentRows';
import {union} from '../../../domain/lists';
import {recordsOf} from '../../records/recordStore';
import {rowsInView, type FetchContext} from '../../resource';

type Context = Pick<
  FetchContext<unknown>,
  'account' | 'screenful' | 'put' | 'visibleKeys'
>;

const FEW_PROJECTS = 5;
const PROMINENT_SHARE = 1 / 4;

export function isProminent(projectId: string, context: Context): boolean {
  const shownIds = context.visibleKeys();
  const rows = rowsInView(context.account);
  const rowCountIn = (ids: unknown[]) =>
    rows.filter(row => ids.includes(row.projectId)).length;
  return (
    shownIds.length <= FEW_PROJECTS ||
    rowCountIn([projectId]) / rowCountIn(shownIds) >= PROMINENT_SHARE
  );
}

/** For what changes without a stamp: checks, blockers and linked pull requests. */
export async function rereadRowsInView(
  projectId: string,
  {account, screenful, put}: Omit<Context, 'visibleKeys'>,
): Promise<void> {
  const {contents} = recordsOf(account);
  const ids = rowsInView(account)
    .flatMap(row => (row.projectId === projectId && row.contentId) || [])
    .filter(id => contents.get(id)?.kind !== 'draft');
  put(await fetchContentRows(screenful, union(ids)));
}
