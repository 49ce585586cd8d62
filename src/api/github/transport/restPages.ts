import * as v from 'valibot';
import {Failure} from '../../../domain/failure';
import {LARGEST_PAGE} from './paging';
import type {Reader} from './reader';

interface RestList<Row> {
  path: string;
  params?: Record<string, string>;
  row: v.GenericSchema<unknown, Row>;
  /** Gets all rows so far, after each page but the last. */
  onProgress?(rows: Row[]): void;
}

/** Reads a REST list to its end: a short page that links to no further one. */
export async function allRestPages<Row>(
  github: Reader,
  {path, params, row, onProgress}: RestList<Row>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = 1; ; page += 1) {
    const reply = await github.rest(path, {
      ...params,
      per_page: LARGEST_PAGE,
      page,
    });
    const {success, output} = v.safeParse(v.array(row), reply.body);
    if (!success) {
      throw new Failure('server');
    }
    rows.push(...output);
    const linksOn = reply.header('link')?.includes('rel="next"');
    if (output.length < LARGEST_PAGE && !linksOn) {
      return rows;
    }
    onProgress?.([...rows]);
  }
}
