import type {Content} from '../../../domain/content';
import type {IssueValue} from '../../../domain/content/detail';
import {disabledText, unlessOffline} from '../../../domain/disabledReason';
import type {
  Entry,
  FieldValue,
  ProjectField,
  ProjectItem,
} from '../../../domain/project';
import {statusFieldOf} from '../../../domain/project/fields';
import {
  dateOrderWarning,
  editedDateWarning,
} from '../../../domain/project/fieldValues';
import type {ValueChange} from '../../../domain/projectItem/itemChange';
import {
  issueFieldDisabledReason,
  useContentDisabledReason,
} from '../../../stores/content/disabledReasons';
import {useAskedItem} from '../../../stores/edit';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {setItemField} from '../../../stores/projectItem/fieldEdits';
import {useAccount} from '../../../stores/scope';

export interface Membership {
  content: Content;
  entry: Entry;
  /** The project's, with its owner if another has the same. */
  title: string;
  issueValues: readonly IssueValue[];
}

/** One project's fields for the content, and the props of each one's `FieldProperty`. */
export function useItemFields({
  content,
  entry,
  title,
  issueValues,
}: Membership) {
  const {item, project} = entry;
  const account = useAccount();
  const askedItem = useAskedItem(item);
  const projectDisabledReason = useProjectDisabledReason(project);
  const rightsDisabledReason = useContentDisabledReason(content, 'issueFields');
  const issueDisabledReason =
    issueFieldDisabledReason(content, project) ?? rightsDisabledReason;
  const status = statusFieldOf(project);

  const valueIn = (holder: ProjectItem, {id, issueFieldId}: ProjectField) =>
    holder.fieldValues[id] ??
    issueValues.find(({field}) => field.id === issueFieldId)?.value;
  const valueOf = (field: ProjectField) => valueIn(item, field);

  return {
    status,
    others: project.fields.filter(field => field !== status),
    warning: dateOrderWarning(project, valueOf),
    disabledReason: projectDisabledReason,
    propsOf: (field: ProjectField) => ({
      field,
      ownerId: item.id,
      value: valueOf(field),
      asked: {value: valueIn(askedItem, field)},
      isStatus: field === status,
      subtitle: title,
      disabledReason: field.issueFieldId
        ? issueDisabledReason
        : projectDisabledReason,
      detail:
        field.issueFieldId && disabledText(unlessOffline(issueDisabledReason)),
      warningFor: (value: FieldValue) =>
        editedDateWarning(project, valueOf, field, value),
      onSave: (change: ValueChange) => setItemField(account, {...change, item}),
    }),
  };
}
