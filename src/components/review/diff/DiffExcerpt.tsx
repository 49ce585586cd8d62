import {useMemo} from 'react';
import {languageOfPath} from '../../../domain/markdown/grammars';
import {excerptLines, type Place} from '../../../domain/review/place';
import {DiffLines} from './DiffLineView';

/** The lines that a comment is about. */
export function DiffExcerpt({path, excerpt}: Pick<Place, 'path' | 'excerpt'>) {
  const hunk = useMemo(
    () => ({language: languageOfPath(path), lines: excerptLines({excerpt})}),
    [path, excerpt],
  );
  return <DiffLines hunk={hunk} />;
}
