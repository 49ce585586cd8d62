import type {Repository} from '../../world/model';

const MAX_BLOB_LENGTH = 512_000;

function toBlob(text: string) {
  const isBinary = text.includes('\0');
  return {
    __typename: 'Blob',
    isBinary,
    text: isBinary ? null : text.slice(0, MAX_BLOB_LENGTH),
    isTruncated: text.length > MAX_BLOB_LENGTH,
  };
}

/** A file or folder of the default branch. As in Git, case counts. */
export function objectAtHead(
  repository: Repository,
  path: string,
): object | null {
  const text = repository.files[path];
  if (text !== undefined) {
    return toBlob(text);
  }
  const names = Object.keys(repository.files)
    .filter(file => file.startsWith(`${path}/`))
    .map(file => file.slice(path.length + 1).split('/')[0]);
  const entries = [...new Set(names)]
    .sort()
    .map(name => ({name, object: objectAtHead(repository, `${path}/${name}`)}));
  return entries.length > 0 ? {__typename: 'Tree', entries} : null;
}
