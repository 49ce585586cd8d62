import {memo} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {useMemberEntries} from '../../../stores/projectItem/memberEntries';
import {memberships} from '../../../stores/projectItem/memberships';
import {useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {Button, EmptySection, SectionLabel, Skeleton} from '../../common';
import {AccessNotice} from '../../layout';
import {AddToProject} from './AddToProject';
import {DetailsCard} from './DetailsCard';
import {IssueFieldsCard, valuesOutside} from './IssueFieldsCard';
import {MembershipCard} from './MembershipCard';

function AccessRequest() {
  return (
    <>
      <SectionLabel>Projects</SectionLabel>
      <AccessNotice
        title="This sign-in doesn’t cover your projects"
        detail="Status, dates and other project fields show once it does."
      />
    </>
  );
}

function ProjectCards({content}: {content: Content}) {
  const {data, failure, isLoading} = useResource(memberships, content.id);
  const entries = useMemberEntries(content.id);
  const issueValues = data?.issueValues ?? [];
  const projects = entries.map(({project}) => project);
  const onNoCard = valuesOutside(entries, issueValues);
  if (isLoading && !data && entries.length === 0) {
    return (
      <>
        <SectionLabel>Projects</SectionLabel>
        <Skeleton rows={1} />
      </>
    );
  }
  return (
    <>
      {onNoCard.length > 0 && (
        <IssueFieldsCard issue={content} values={onNoCard} />
      )}
      {entries.map(entry => (
        <MembershipCard
          key={entry.item.id}
          content={content}
          entry={entry}
          title={titleAmong(entry.project, projects)}
          issueValues={issueValues}
        />
      ))}
      {failure?.kind === 'offline' && entries.length === 0 && (
        <>
          <SectionLabel>Projects</SectionLabel>
          <EmptySection>Offline — no saved project fields</EmptySection>
        </>
      )}
      {content.kind !== 'draft' && (
        <AddToProject contentId={content.id} entries={entries}>
          {control => (
            <Button
              {...control}
              label="Add to project"
              icon="plus"
              variant="plain"
              compact
              className="-mb-2 -ml-2.5 mt-1 self-start"
            />
          )}
        </AddToProject>
      )}
    </>
  );
}

export const Properties = memo(function PropertyPanel({
  content,
}: {
  content: Content;
}) {
  const {readProjects} = useAccount().access;
  return (
    <View>
      <DetailsCard content={content} />
      {readProjects ? <ProjectCards content={content} /> : <AccessRequest />}
    </View>
  );
});
