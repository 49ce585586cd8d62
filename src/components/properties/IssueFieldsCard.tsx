import type {Content} from '../../domain/content';
import type {IssueValue} from '../../domain/content/detail';
import {setIssueField, useContentBarrier} from '../../stores/detail';
import {useAccount} from '../../stores/scope';
import {Card, SectionLabel} from '../common';
import {BarrierNote} from './BarrierNote';
import {FieldRow} from './FieldRow';

interface IssueFieldsCardProps {
  issue: Content;
  values: readonly IssueValue[];
}

export function IssueFieldsCard({issue, values}: IssueFieldsCardProps) {
  const account = useAccount();
  const barrier = useContentBarrier(issue, 'issueFields');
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
            barrier={barrier}
            onSave={picked =>
              setIssueField(account, issue.id, {field, value: picked})
            }
          />
        ))}
      </Card>
      <BarrierNote barrier={barrier} />
    </>
  );
}
