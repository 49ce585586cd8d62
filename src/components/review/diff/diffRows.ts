import {weakMemoize} from '../../../domain/memo';
import {
  parsePatch,
  type ChangedFile,
  type DiffLine,
} from '../../../domain/review/diff';

export type DiffRow = {key: string} & (
  | {type: 'file'; file: ChangedFile; isFolded: boolean}
  | {type: 'line'; line: DiffLine; digits: number}
  | {type: 'noPatch'; file: ChangedFile}
);

const rowsUnder = weakMemoize((file: ChangedFile): DiffRow[] => {
  if (!file.patch) {
    return [{type: 'noPatch', key: `0 ${file.path}`, file}];
  }
  const lines = parsePatch(file.patch);
  const highest = lines.reduce(
    (most, {oldNumber = 0, newNumber = 0}) =>
      Math.max(most, oldNumber, newNumber),
    0,
  );
  const digits = String(highest).length;
  return lines.map((line, index) => ({
    type: 'line',
    key: `${index} ${file.path}`,
    line,
    digits,
  }));
});

export const diffRows = (
  files: ChangedFile[],
  folded: Partial<Record<string, boolean>>,
): DiffRow[] =>
  files.flatMap(file => {
    const key = `file ${file.path}`;
    const header: DiffRow[] = [
      {type: 'file', key, file, isFolded: Boolean(folded[key])},
    ];
    return folded[key] ? header : header.concat(rowsUnder(file));
  });
