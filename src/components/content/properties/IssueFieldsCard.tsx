import type {Content} from '../../../domain/content';
import type {IssueValue} from '../../../domain/content/detail';
import type {Entry} from '../../../domain/project';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {setIssueField} from '../../../stores/projectItem/fieldEdits';
import {useAccount} from '../../../stores/scope';
import {Card, SectionLabel} from '../../common';
import {DisabledNote} from './DisabledNote';
import {FieldProperty} from './FieldProperty';
import type {PropertyLook} from './PropertyControl';

/** The values of fields that none of these projects shows. */
export const valuesOutside = (
  entries: readonly Entry[],
  values: readonly IssueValue[],
) =>
  values.filter(
    ({field}) =>
      !entries.some(({project}) =>
        project.fields.some(({issueFieldId}) => issueFieldId === field.id),
      ),
  );

export function IssueFieldProperty({
  issue,
  ...property
}: IssueValue & {issue: Content; look?: PropertyLook}) {
  const account = useAccount();
  return (
    <FieldProperty
      {...property}
      ownerId={issue.id}
      disabledReason={useContentDisabledReason(issue, 'issueFields')}
      onSave={change => setIssueField(account, issue.id, change)}
    />
  );
}

interface IssueFieldsCardProps {
  issue: Content;
  values: readonly IssueValue[];
}

export function IssueFieldsCard({issue, values}: IssueFieldsCardProps) {
  return (
    <>
      <SectionLabel>Issue fields</SectionLabel>
      <Card>
        {values.map(value => (
          <IssueFieldProperty key={value.field.id} {...value} issue={issue} />
        ))}
      </Card>
      <DisabledNote
        disabledReason={useContentDisabledReason(issue, 'issueFields')}
      />
    </>
  );
}
