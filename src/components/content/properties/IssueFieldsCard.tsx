import type {Content} from '../../../domain/content';
import type {IssueValue} from '../../../domain/content/detail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {setIssueField} from '../../../stores/projectItem/fieldEdits';
import {useAccount} from '../../../stores/scope';
import {Card, SectionLabel} from '../../common';
import {DisabledNote} from './DisabledNote';
import {FieldRow} from './FieldRow';

interface IssueFieldsCardProps {
  issue: Content;
  values: readonly IssueValue[];
}

export function IssueFieldsCard({issue, values}: IssueFieldsCardProps) {
  const account = useAccount();
  const disabledReason = useContentDisabledReason(issue, 'issueFields');
  return (
    <>
      <SectionLabel>Issue fields</SectionLabel>
      <Card>
        {values.map(({field, value}) => (
          <FieldRow
            key={field.id}
            ownerId={issue.id}
            field={field}
            value={value}
            disabledReason={disabledReason}
            onSave={change => setIssueField(account, issue.id, change)}
          />
        ))}
      </Card>
      <DisabledNote disabledReason={disabledReason} />
    </>
  );
}
