import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import type {Entry} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {statusFieldOf} from '../../../domain/project/fields';
import {useMemberEntries} from '../../../stores/projectItem/memberEntries';
import {memberships} from '../../../stores/projectItem/memberships';
import {useResource} from '../../../stores/resource';
import {useAccount} from '../../../stores/scope';
import {Chip} from '../../common';
import {AddToProject} from './AddToProject';
import {ContentProperty} from './ContentProperty';
import {FieldChips, StatusChip} from './fieldChips';
import {IssueFieldProperty, valuesOutside} from './IssueFieldsCard';
import {Properties} from './Properties';

interface PropertyChipsProps {
  content: Content;
  /** The project that the person came from. */
  projectId?: string;
  /** Its projects are still to come, and a status of any width would push the other chips. */
  mayGrow?: boolean;
}

const NO_STATUS = {label: 'Status', icon: 'plus', variant: 'dashed'} as const;

const leadingEntryOf = (entries: Entry[], projectId?: string) =>
  entries.find(({project}) => project.id === projectId) ??
  entries.find(({project}) => !project.closed && statusFieldOf(project)) ??
  entries[0];

function Chips({
  content,
  projectId,
  mayGrow,
  onUnfold,
}: PropertyChipsProps & {onUnfold(): void}) {
  const {readProjects} = useAccount().access;
  const {data, isLoading} = useResource(
    memberships,
    readProjects ? content.id : undefined,
  );
  const issueValues = data?.issueValues ?? [];
  const entries = useMemberEntries(content.id);
  const entry = leadingEntryOf(entries, projectId);
  const membership = entry && {
    content,
    entry,
    issueValues,
    title: titleAmong(
      entry.project,
      entries.map(({project}) => project),
    ),
  };
  // If the projects can't be read, the panel says why.
  const missingStatus = data ? (
    <AddToProject
      contentId={content.id}
      subtitle="A status belongs to a project">
      {({busy, ...control}) => (
        <Chip {...NO_STATUS} {...control} pending={busy} />
      )}
    </AddToProject>
  ) : (
    <Chip
      {...NO_STATUS}
      pending={readProjects && isLoading}
      onPress={onUnfold}
    />
  );
  if (mayGrow) {
    return missingStatus;
  }
  return (
    <>
      {membership ? <StatusChip {...membership} /> : missingStatus}
      <ContentProperty
        content={content}
        property="assignees"
        look="fixedChip"
      />
      {content.kind !== 'draft' && (
        <ContentProperty content={content} property="labels" look="fixedChip" />
      )}
      <ContentProperty content={content} property="issueType" look="chip" />
      <ContentProperty content={content} property="milestone" look="chip" />
      {membership && <FieldChips {...membership} />}
      {valuesOutside(entry ? [entry] : [], issueValues).map(value => (
        <IssueFieldProperty
          key={value.field.id}
          {...value}
          issue={content}
          look="chip"
        />
      ))}
    </>
  );
}

/** The properties that are set. "All properties" puts the whole panel in their place. */
export function PropertyChips(props: PropertyChipsProps) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <View className="pb-2">
      <View
        role="group"
        aria-label="Properties"
        className="flex-row flex-wrap gap-x-2">
        {!isUnfolded && (
          <Chips {...props} onUnfold={() => setIsUnfolded(true)} />
        )}
        {(isUnfolded || !props.mayGrow) && (
          <Chip
            label="All properties"
            variant="dashed"
            expanded={isUnfolded}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {isUnfolded && (
        <View className="-mt-2 pb-2">
          <Properties content={props.content} />
        </View>
      )}
    </View>
  );
}
