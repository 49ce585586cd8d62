import type {Content} from '../../../domain/content';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useResource} from '../../../stores/resource';
import {Card, SectionLabel} from '../../common';
import {ContentProperty} from './ContentProperty';
import {DisabledNote} from './DisabledNote';

export function DetailsCard({content}: {content: Content}) {
  const detail = useResource(contentDetail, content.id).data;
  const isDraft = content.kind === 'draft';
  const hasType = Boolean(content.issueType || detail?.takesIssueType);
  return (
    <>
      <SectionLabel>Details</SectionLabel>
      <Card>
        <ContentProperty content={content} property="assignees" />
        {!isDraft && <ContentProperty content={content} property="labels" />}
        {!isDraft && <ContentProperty content={content} property="milestone" />}
        {hasType && <ContentProperty content={content} property="issueType" />}
      </Card>
      <DisabledNote
        disabledReason={useContentDisabledReason(content, 'assignees')}
      />
    </>
  );
}
