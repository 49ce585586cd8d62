import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import type {IssueValue} from '../../../domain/content/detail';
import {disabledText, unlessOffline} from '../../../domain/disabledReason';
import type {Entry, ProjectField} from '../../../domain/project';
import {statusFieldOf, targetFieldOf} from '../../../domain/project/fields';
import {
  dateOrderWarning,
  editedDateWarning,
} from '../../../domain/project/fieldValues';
import {
  issueFieldDisabledReason,
  useContentDisabledReason,
} from '../../../stores/content/disabledReasons';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {setItemField} from '../../../stores/projectItem/fieldEdits';
import {useAccount} from '../../../stores/scope';
import {Card, Notice, SectionLabel} from '../../common';
import {DisabledNote} from './DisabledNote';
import {FieldRow} from './FieldRow';
import {MembershipMenu} from './MembershipMenu';

interface MembershipCardProps {
  content: Content;
  entry: Entry;
  title: string;
  issueValues: readonly IssueValue[];
}

/** One project's fields for the content, with Status first. */
export function MembershipCard({
  content,
  entry,
  title,
  issueValues,
}: MembershipCardProps) {
  const {item, project} = entry;
  const account = useAccount();
  const projectDisabledReason = useProjectDisabledReason(project);
  const rightsDisabledReason = useContentDisabledReason(content, 'issueFields');
  const issueDisabledReason =
    issueFieldDisabledReason(content, project) ?? rightsDisabledReason;
  const status = statusFieldOf(project);
  const target = targetFieldOf(project);
  const fields = [...new Set([status ?? [], project.fields].flat())];

  const valueOf = ({id, issueFieldId}: ProjectField) =>
    item.fieldValues[id] ??
    issueValues.find(({field}) => field.id === issueFieldId)?.value;
  const warning = dateOrderWarning(project, valueOf);

  return (
    <View role="group" aria-label={title}>
      <View className="flex-row items-end justify-between">
        <SectionLabel className="shrink">{title}</SectionLabel>
        <MembershipMenu entry={entry} disabledReason={projectDisabledReason} />
      </View>
      {fields.length > 0 && (
        <Card>
          {fields.map(field => (
            <View key={field.id}>
              <FieldRow
                ownerId={item.id}
                field={field}
                value={valueOf(field)}
                isStatus={field === status}
                subtitle={title}
                disabledReason={
                  field.issueFieldId
                    ? issueDisabledReason
                    : projectDisabledReason
                }
                detail={
                  field.issueFieldId &&
                  disabledText(unlessOffline(issueDisabledReason))
                }
                warningFor={value =>
                  editedDateWarning(project, valueOf, field, value)
                }
                onSave={change => setItemField(account, {...change, item})}
              />
              {warning && field === target ? (
                <Notice tone="caution" title={warning} className="mx-2 mb-2" />
              ) : null}
            </View>
          ))}
        </Card>
      )}

      <DisabledNote disabledReason={projectDisabledReason} />
    </View>
  );
}
