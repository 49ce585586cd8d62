import type {ReactNode} from 'react';
import type {Content} from '../../../domain/content';
import {MAX_ASSIGNEES, type Property} from '../../../domain/content/detail';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useResource} from '../../../stores/resource';
import {Avatars, Card, LabelBadge, SectionLabel, Text} from '../../common';
import {CONTENT_PICKERS} from './contentPickers';
import {DisabledNote} from './DisabledNote';
import {PropertyRow} from './PropertyRow';

const MAX_NAMED = 2;

const LABELS: Record<Property, string> = {
  assignees: 'Assignees',
  labels: 'Labels',
  milestone: 'Milestone',
  issueType: 'Type',
};

interface ContentPropertyProps {
  content: Content;
  property: Property;
  text?: string;
  children?: ReactNode;
}

function ContentProperty({content, property, ...value}: ContentPropertyProps) {
  const Picker = CONTENT_PICKERS[property];
  return (
    <PropertyRow
      {...value}
      label={LABELS[property]}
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
