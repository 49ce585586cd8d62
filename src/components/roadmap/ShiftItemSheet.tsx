import {useMemo, useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import type {Entry} from '../../domain/project';
import {titleAmong} from '../../domain/project/duplicateNames';
import {holdsDates} from '../../domain/roadmap/dateFields';
import {useMemberEntries} from '../../stores/projectItem/memberEntries';
import {Chip} from '../common';
import {ShiftSheet} from './ShiftSheet';

const isDated = ({item, project}: Entry) =>
  project.fields.some(field => holdsDates(field) && item.fieldValues[field.id]);

/** The content's items that have dates, then those whose sub-issues may. */
export function useShiftableEntries(content: Content): Entry[] {
  const members = useMemberEntries(content.id);
  return useMemo(() => {
    const ofParent = members.filter(
      ({project}) =>
        content.subIssues?.total && project.fields.some(holdsDates),
    );
    return [...new Set([...members.filter(isDated), ...ofParent])].map(
      member => ({...member, content}),
    );
  }, [members, content]);
}

interface ShiftItemSheetProps {
  /** One issue, pull request or draft, in each of its projects. */
  entries: Entry[];
  onClose(): void;
}

export function ShiftItemSheet({entries, onClose}: ShiftItemSheetProps) {
  const projects = entries.map(({project}) => project);
  const [projectId = '', setProjectId] = useState(projects[0]?.id);
  const chosen = useMemo(
    () => entries.filter(({project}) => project.id === projectId),
    [entries, projectId],
  );
  return (
    <ShiftSheet
      scope={{kind: 'project', projectId}}
      entries={chosen}
      onClose={onClose}>
      {projects.length > 1 && (
        <View
          role="group"
          aria-label="Project"
          className="-my-1 flex-row flex-wrap gap-x-2">
          {projects.map(project => (
            <Chip
              key={project.id}
              label={titleAmong(project, projects)}
              selected={project.id === projectId}
              onPress={() => setProjectId(project.id)}
            />
          ))}
        </View>
      )}
    </ShiftSheet>
  );
}
