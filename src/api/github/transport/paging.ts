import {Failure, toFailure} from '../../../domain/failure';

export const LARGEST_PAGE = 100;
const SMALLEST_PAGE = 6;
const FIRST_PROBATION = 2;
const LONGEST_PROBATION = 16;

interface Nodes<Node> {
  nodes?: readonly (Node | null)[] | null;
}

export interface Page<Node> extends Nodes<Node> {
  pageInfo: {hasNextPage: boolean; endCursor?: string | null};
}

export const NO_NODES: Page<never> = {pageInfo: {hasNextPage: false}};

/** A connection's nodes, without the holes that GitHub leaves for hidden ones. */
export const nodesOf = <Node>(connection?: Nodes<Node> | null): Node[] =>
  connection?.nodes?.filter(node => node !== null) ?? [];

export const nextCursor = ({pageInfo}: Page<unknown>): string | undefined =>
  (pageInfo.hasNextPage && pageInfo.endCursor) || undefined;

/** Where a page starts. Without a cursor, that is the list's first row or, backward, its last. */
export interface Position {
  cursor?: string;
  isBackward?: boolean;
}

export const rangeAt = ({cursor, isBackward}: Position, size: number) =>
  isBackward ? {last: size, before: cursor} : {first: size, after: cursor};

/** Whether a read that failed this way may succeed with a smaller page. */
export const mayBeTooLarge = ({kind}: Failure): boolean =>
  ['timeout', 'tooHeavy', 'server'].includes(kind);

/** If the connection hangs, each further try would only add its whole wait. */
export const isWorthSplitting = (failure: Failure): boolean =>
  mayBeTooLarge(failure) && !failure.facts.isUnanswered;

/**
 * Runs reads at the largest page size that GitHub manages. A failure may have
 * been a passing one, so the size grows back, more warily each time.
 */
export function createPageSizer(largest = LARGEST_PAGE) {
  let manageable = largest;
  let probation = FIRST_PROBATION;
  let successes = 0;
  return async function sized<Result>(
    read: (size: number) => Promise<Result>,
    wanted = largest,
  ): Promise<Result> {
    for (;;) {
      const size = Math.min(wanted, manageable);
      try {
        const result = await read(size);
        successes += 1;
        if (successes % probation === 0) {
          manageable = Math.min(largest, manageable * 2);
        }
        return result;
      } catch (error) {
        const failure = toFailure(error);
        if (!mayBeTooLarge(failure)) {
          throw error;
        }
        if (size <= SMALLEST_PAGE) {
          // Size wasn't the cause, so the next load starts afresh.
          manageable = largest;
          probation = FIRST_PROBATION;
          throw error;
        }
        manageable = Math.min(manageable, Math.floor(size / 2));
        probation = Math.min(probation * 2, LONGEST_PROBATION);
        successes = 0;
        if (!isWorthSplitting(failure)) {
          throw error;
        }
      }
    }
  };
}

export type PageSizer = ReturnType<typeof createPageSizer>;

/** Reads by id, one request after another, each as large as the sizer allows. */
export async function inChunks(
  ids: string[],
  sized: PageSizer,
  read: (chunk: string[]) => Promise<unknown>,
): Promise<void> {
  for (let rest = ids; rest.length > 0;) {
    const unread = rest;
    rest = await sized(async size => {
      await read(unread.slice(0, size));
      return unread.slice(size);
    }, unread.length);
  }
}

interface PagingOptions<Node> {
  after?: string;
  pageSize?: number;
  /** Gets all nodes so far, after each page but the last. */
  onProgress?(nodes: Node[]): void;
}

/** Reads a connection to its end. */
export async function allPages<Node>(
  readPage: (page: {first: number; after?: string}) => Promise<Page<Node>>,
  {after, pageSize, onProgress}: PagingOptions<Node> = {},
): Promise<Node[]> {
  const sized = createPageSizer(pageSize);
  const nodes: Node[] = [];
  for (let cursor = after; ;) {
    const page = await sized(first => readPage({first, after: cursor}));
    nodes.push(...nodesOf(page));
    cursor = nextCursor(page);
    if (!cursor) {
      return nodes;
    }
    onProgress?.([...nodes]);
  }
}

/** Completes a connection whose first page came inside another answer. */
export async function withRemainingPages<Node>(
  firstPage: Page<Node>,
  readPage: (page: {first: number; after?: string}) => Promise<Page<Node>>,
): Promise<Node[]> {
  const after = nextCursor(firstPage);
  const rest = after ? await allPages(readPage, {after}) : [];
  return [...nodesOf(firstPage), ...rest];
}
