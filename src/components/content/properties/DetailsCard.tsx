import type {ComponentType, ReactNode} from 'react';
import type {Content} from '../../../domain/content';
import {MAX_ASSIGNEES, type Property} from '../../../domain/content/detail';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useResource} from '../../../stores/resource';
import {Avatars, Card, LabelBadge, SectionLabel, Text} from '../../common';
import {
  AssigneePicker,
  IssueTypePicker,
  LabelPicker,
  MilestonePicker,
  type ContentPickerProps,
} from './contentPickers';
import {DisabledNote} from './DisabledNote';
import {PropertyRow} from './PropertyRow';

const MAX_NAMED = 2;

const PROPERTIES: Record<
  Property,
  {label: string; Picker: ComponentType<ContentPickerProps>}
> = {
  assignees: {label: 'Assignees', Picker: AssigneePicker},
  labels: {label: 'Labels', Picker: LabelPicker},
  milestone: {label: 'Milestone', Picker: MilestonePicker},
  issueType: {label: 'Type', Picker: IssueTypePicker},
};

interface ContentPropertyProps {
  content: Content;
  property: Property;
  text?: string;
  children?: ReactNode;
}

function ContentProperty({content, property, ...value}: ContentPropertyProps) {
  const {label, Picker} = PROPERTIES[property];
  return (
    <PropertyRow
      {...value}
      label={label}
      target={{id: content.id, aspect: property}}
      disabledReason={useContentDisabledReason(content, property)}
      renderPicker={({onClose}) => (
        <Picker content={content} onClose={onClose} />
      )}
    />
  );
}

/** The properties that belong to the content itself, whichever projects hold it. */
export function DetailsCard({content}: {content: Content}) {
  const {kind, assignees, labels, milestone, issueType} = content;
  const detail = useResource(contentDetail, content.id).data;
  const hasType = Boolean(issueType || detail?.takesIssueType);
  const logins = assignees.map(({login}) => login).join(', ');
  return (
    <>
      <SectionLabel>Details</SectionLabel>
      <Card>
        <ContentProperty content={content} property="assignees" text={logins}>
          <Avatars people={assignees} max={MAX_ASSIGNEES} />
          {assignees.length <= MAX_NAMED && (
            <Text className="shrink text-right">{logins}</Text>
          )}
        </ContentProperty>
        {kind !== 'draft' && (
          <ContentProperty
            content={content}
            property="labels"
            text={labels.map(({name}) => name).join(', ')}>
            {labels.map(label => (
              <LabelBadge key={label.id} label={label} />
            ))}
          </ContentProperty>
        )}
        {kind !== 'draft' && (
          <ContentProperty
            content={content}
            property="milestone"
            text={milestone?.title}
          />
        )}
        {hasType && (
          <ContentProperty
            content={content}
            property="issueType"
            text={issueType}
          />
        )}
      </Card>
      <DisabledNote
        disabledReason={useContentDisabledReason(content, 'assignees')}
      />
    </>
  );
}
