import {useCallback, useMemo, useState} from 'react';
import {readRenderedImages} from '../../domain/markdown/images';
import type {Origin} from '../../domain/markdown/nodes';
import {parseIfShort, readMarkdown} from '../../domain/markdown/parse';
import {finish} from '../../domain/slices';
import {useSlicedResult} from './useSlicedResult';

/** In characters. The rest of a longer body is read when it is asked for. */
const FIRST_READ = 10_000;

/** A body's blocks. A long one has none for its first few frames. */
export function useBlocks(source: string, origin: Origin) {
  const [limit, setLimit] = useState(FIRST_READ);
  const readAll = useCallback(() => setLimit(Infinity), []);
  const atOnce = useMemo(() => parseIfShort(source, origin), [source, origin]);
  const read = useCallback(
    () => readMarkdown(source, origin, limit),
    [source, origin, limit],
  );
  const {result, isWorking} = useSlicedResult(atOnce ? undefined : read);
  return {...(atOnce ?? result), isReading: isWorking, readAll};
}

const SHORT_HTML = 5_000;

/** Undefined while a long rendering is first read. */
export function useRenderedImages(bodyHTML = '') {
  const isQuick = bodyHTML.length <= SHORT_HTML || !bodyHTML.includes('<img');
  const read = useCallback(() => readRenderedImages(bodyHTML), [bodyHTML]);
  const atOnce = useMemo(
    () => (isQuick ? finish(read()) : undefined),
    [isQuick, read],
  );
  const {result} = useSlicedResult(isQuick ? undefined : read);
  return atOnce ?? result;
}
