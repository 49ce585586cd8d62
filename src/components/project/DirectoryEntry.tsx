import clsx from 'clsx';
import {View} from 'react-native';
import type {ProjectSummary} from '../../domain/project';
import {countOf} from '../../domain/text';
import {useItemCount} from '../../stores/projectItem/sync/itemCount';
import {Icon, Pressable, ROW_FRAME, Text} from '../common';
import {useRouter} from '../layout';
import {FollowStar} from './FollowStar';

function summaryOf({
  itemCount,
  closed,
  viewerCanUpdate,
}: ProjectSummary): string {
  return [
    countOf(itemCount, 'item'),
    closed && 'Closed',
    !viewerCanUpdate && 'Read-only',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Apart from the row, since every edit in the project renders it again. */
const Summary = ({project}: {project: ProjectSummary}) =>
  summaryOf({...project, itemCount: useItemCount(project)});

export function DirectoryEntry({project}: {project: ProjectSummary}) {
  const {openScreen} = useRouter();
  // The star lies over the row, since a button may not hold another.
  return (
    <View className="justify-center">
      <Pressable
        role="button"
        onPress={() => openScreen('Project', {projectId: project.id})}
        className="flex-row items-center gap-3 py-3 pl-3.5 pr-14 active:bg-pressed">
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-md',
            project.closed ? 'bg-pressed' : 'bg-brand-tint',
          )}>
          <Icon
            name="square-kanban"
            tone={project.closed ? 'ink-faint' : 'brand-ink'}
          />
        </View>
        <View className="flex-1">
          <Text font="medium" numberOfLines={2}>
            {project.title}
          </Text>
          <Text size="caption" tone="ink-faint">
            <Summary project={project} />
          </Text>
        </View>
      </Pressable>
      <View className="absolute right-1.5">
        <FollowStar project={project} variant="plain" />
      </View>
    </View>
  );
}

interface ClosedProjectsToggleProps {
  count: number;
  isUnfolded: boolean;
  onPress(): void;
}

export function ClosedProjectsToggle({
  count,
  isUnfolded,
  onPress,
}: ClosedProjectsToggleProps) {
  return (
    <Pressable
      role="button"
      aria-expanded={isUnfolded}
      onPress={onPress}
      className={clsx(ROW_FRAME, 'active:bg-pressed')}>
      <View className="w-9 items-center">
        <Icon
          name={isUnfolded ? 'chevron-down' : 'chevron-right'}
          size={16}
          tone="ink-faint"
        />
      </View>
      <Text size="footnote" font="medium" tone="ink-soft">
        {count} closed
      </Text>
    </Pressable>
  );
}
