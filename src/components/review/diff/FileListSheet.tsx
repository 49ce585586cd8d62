import {useMemo} from 'react';
import type {ChangedFile} from '../../../domain/review/diff';
import {withCommas} from '../../../domain/text';
import {Icon, Picker} from '../../common';

interface FileListProps {
  files: ChangedFile[];
  viewed: ReadonlySet<string>;
  onPick(path: string): void;
  onClose(): void;
}

const VIEWED = <Icon name="circle-check" tone="good" />;
const UNVIEWED = <Icon name="file-diff" />;

export function FileListSheet({files, viewed, onPick, onClose}: FileListProps) {
  const options = useMemo(
    () =>
      files.map(({path, additions, deletions}) => ({
        id: path,
        label: path,
        detail: `+${withCommas(additions)} −${withCommas(deletions)}${viewed.has(path) ? ' · Viewed' : ''}`,
        leading: viewed.has(path) ? VIEWED : UNVIEWED,
      })),
    [files, viewed],
  );
  return (
    <Picker
      title="Go to file"
      options={options}
      onPick={([path]) => path && onPick(path)}
      onClose={onClose}
    />
  );
}
