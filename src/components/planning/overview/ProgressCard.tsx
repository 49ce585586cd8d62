import {View} from 'react-native';
import {itemCountOf} from '../../../domain/planning/figures';
import {
  isUnderWay,
  scheduleText,
  sprintsToMention,
  type Sprint,
} from '../../../domain/planning/sprints';
import {countOf, withCommas} from '../../../domain/text';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Card, Icon, Pressable, Row, Text} from '../../common';
import {useRouter} from '../../layout';
import {ProjectProgress, SprintProgress} from '../Progress';

function contentsText(sprint: Sprint): string {
  const {timing, unfinished} = sprint;
  if (timing === 'past' && unfinished.length > 0) {
    return `${withCommas(unfinished.length)} unfinished`;
  }
  const count = itemCountOf(sprint);
  return count > 0 ? countOf(count, 'item') : 'Empty';
}

/** The current sprint's burn-up or, where no sprint with items is under way, the project's. */
export function ProgressCard({planning}: {planning: Planning}) {
  const {project, sprints, total, today} = planning;
  const {openScreen} = useRouter();
  const sprint = sprints.find(isUnderWay);
  const openSprint = ({iteration}: Sprint) =>
    openScreen('Sprint', {projectId: project.id, iterationId: iteration.id});
  if (itemCountOf(total) === 0) {
    return (
      <Card>
        <Row
          icon="chart-line"
          label="Nothing to chart yet"
          detail="Add items to the project, and its progress shows here."
        />
      </Card>
    );
  }
  return (
    <Card>
      {sprint ? (
        <View>
          <Pressable
            role="button"
            aria-label={sprint.iteration.title}
            accessibilityHint={scheduleText(sprint, today)}
            onPress={() => openSprint(sprint)}
            className="min-h-11 flex-row items-center gap-2 pl-3.5 pr-2.5 pt-1.5 active:bg-pressed">
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Text font="semibold" numberOfLines={2} className="shrink">
                {sprint.iteration.title}
              </Text>
              <Text size="footnote" tone="ink-faint" className="shrink">
                {scheduleText(sprint, today)}
              </Text>
            </View>
            <Icon name="chevron-right" size={16} tone="ink-faint" />
          </Pressable>
          <SprintProgress sprint={sprint} today={today} />
        </View>
      ) : (
        <View>
          <Text role="heading" font="semibold" className="px-3.5 pt-3">
            Progress over time
          </Text>
          <ProjectProgress planning={planning} />
        </View>
      )}
      {sprintsToMention(sprints).map(other => (
        <Row
          key={other.iteration.id}
          icon="repeat"
          label={other.iteration.title}
          detail={`${scheduleText(other, today)} · ${contentsText(other)}`}
          onPress={() => openSprint(other)}
        />
      ))}
    </Card>
  );
}
