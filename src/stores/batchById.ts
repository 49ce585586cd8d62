import {sleep} from '../api/sleep';

/** Makes reads by id that are asked for within `waitMs` share one call of `readAll`. */
export function batchById<Row extends {id: string}>(
  readAll: (ids: string[]) => Promise<Row[]>,
  waitMs = 0,
): (id: string) => Promise<Row | undefined> {
  let batch: {ids: Set<string>; rows: Promise<Row[]>} | undefined;

  async function gather(ids: Set<string>): Promise<Row[]> {
    await sleep(waitMs);
    batch = undefined;
    return readAll([...ids]);
  }

  return async id => {
    const ids = (batch?.ids ?? new Set<string>()).add(id);
    batch ??= {ids, rows: gather(ids)};
    return (await batch.rows).find(row => row.id === id);
  };
}
