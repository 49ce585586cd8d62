import type {Database, SqlStatement} from '../../native/database';

/** Of JSON, counted in characters. */
export const CACHE_CAP = 50_000_000;
/** Going well below the cap keeps eviction rare. */
const SHARE_KEPT = 0.8;

export interface EvictionCandidate {
  id: string;
  isPinned: boolean;
  wholeProjectId?: string;
}

const heldAs = (name: string) =>
  `SELECT held.value FROM entries, json_each(entries.json, '$.holds.${name}') AS held
   WHERE kind = 'resource'`;

const DROP_UNUSED_CONTENTS: SqlStatement = [
  `DELETE FROM entries WHERE kind = 'content'
   AND id NOT IN (SELECT content_id FROM entries WHERE content_id IS NOT NULL)
   AND id NOT IN (${heldAs('contentIds')})`,
];

// Projects themselves stay: they are small, and saved views show their names.
const DROP_UNUSED_RECORDS: SqlStatement[] = [
  [
    `DELETE FROM entries WHERE kind IN ('item', 'order')
     AND coalesce(json ->> 'projectId', id) NOT IN (${heldAs('wholeProjectId')})
     AND id NOT IN (${heldAs('itemIds')})`,
  ],
  DROP_UNUSED_CONTENTS,
];

export const projectRemoval = (projectId: string): SqlStatement[] => [
  [
    `DELETE FROM entries WHERE kind IN ('item', 'order')
     AND coalesce(json ->> 'projectId', id) = ?`,
    [projectId],
  ],
  DROP_UNUSED_CONTENTS,
];

// Each write gives a row a higher rowid, which orders them whatever the clock says.
const OLDEST_FIRST = `
  WITH project_sizes AS (
    SELECT item.json ->> 'projectId' AS project_id,
           sum(length(item.json) + coalesce(length(content.json), 0)) AS size
    FROM entries AS item
    LEFT JOIN entries AS content
      ON content.kind = 'content' AND content.id = item.content_id
    WHERE item.kind = 'item' GROUP BY project_id)
  SELECT id, json ->> 'isPinned' AS isPinned,
         json ->> '$.holds.wholeProjectId' AS wholeProjectId,
         length(json) + coalesce(size, 0) AS size
  FROM entries LEFT JOIN project_sizes
    ON project_id = json ->> '$.holds.wholeProjectId'
  WHERE kind = 'resource' AND id NOT IN (${heldAs('resourceIds')})
  ORDER BY entries.rowid`;

const BYTES_IN_USE = `
  SELECT (page_count - freelist_count) * page_size AS size
  FROM pragma_page_count, pragma_freelist_count, pragma_page_size`;

/** Over the cap, removes the oldest resources and the records that only they named. Tells whether it did. */
export async function evictOldest(
  database: Database,
  cap: number,
  isSpared: (resource: EvictionCandidate) => boolean,
): Promise<boolean> {
  // Adding up the JSON reads the whole file, while every other read waits.
  const [file] = await database.query(BYTES_IN_USE);
  if (Number(file?.size) <= cap) {
    return false;
  }
  const [total] = await database.query(
    'SELECT total(length(json)) AS size FROM entries',
  );
  let size = Number(total?.size);
  const evictedIds: string[] = [];
  for (const row of size > cap ? await database.query(OLDEST_FIRST) : []) {
    const resource = {
      id: String(row.id),
      isPinned: Boolean(row.isPinned),
      wholeProjectId: row.wholeProjectId?.toString(),
    };
    if (size > cap * SHARE_KEPT && !isSpared(resource)) {
      evictedIds.push(resource.id);
      size -= Number(row.size);
    }
  }
  if (evictedIds.length > 0) {
    await database.transact([
      [
        `DELETE FROM entries WHERE kind = 'resource'
         AND id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(evictedIds)],
      ],
      ...DROP_UNUSED_RECORDS,
    ]);
  }
  return evictedIds.length > 0;
}
