import {withFieldValue, type Project, type ProjectItem} from '../project';

/** An item whose issue GitHub withholds for now keeps it as it was. Its old stamp has it read again later. */
export function withWithheldParts(
  item: ProjectItem,
  held: ProjectItem | undefined,
  project: Project | undefined,
): ProjectItem {
  if (item.contentId || !held?.contentId) {
    return item;
  }
  const {type, contentId, updatedAt, fieldValues} = held;
  return (project?.fields ?? [])
    .filter(({issueFieldId}) => issueFieldId)
    .reduce<ProjectItem>(
      (filled, {id}) => withFieldValue(filled, id, fieldValues[id]),
      {...item, type, contentId, updatedAt},
    );
}
