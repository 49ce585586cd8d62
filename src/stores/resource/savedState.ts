import {Failure} from '../../domain/failure';
import type {SavedResource} from '../../storage/cache';
import type {ResourceState} from './types';

type Kept<Data> = Pick<
  ResourceState<Data>,
  'data' | 'fetchedAt' | 'isPartial' | 'notice'
>;

export const toSaved = <Data>({
  data,
  fetchedAt,
  isPartial,
  notice,
}: Kept<Data>) => ({
  data,
  fetchedAt,
  isPartial,
  notice: notice && {
    kind: notice.kind,
    message: notice.message,
    facts: notice.facts,
  },
});

export const fromSaved = <Data>({
  data,
  fetchedAt,
  isPartial,
  notice,
}: SavedResource): Kept<Data> => ({
  data: data as Data,
  fetchedAt,
  isPartial,
  notice: notice && new Failure(notice.kind, notice.message, notice.facts),
});
