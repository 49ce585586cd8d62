import {View} from 'react-native';
import {itemCountOf} from '../../../domain/planning/figures';
import {scheduleText} from '../../../domain/planning/sprints';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Card, Row, Text} from '../../common';
import {ProjectProgress, SprintProgress} from '../Progress';

/** The current sprint's burn-up or, where no sprint with items is under way, the project's. */
export function ProgressCard({planning}: {planning: Planning}) {
  const {sprints, total, today} = planning;
  const sprint = sprints.find(
    it => it.timing === 'current' && itemCountOf(it) > 0,
  );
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
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-2 px-3.5 pt-3">
          <Text role="heading" font="semibold">
            {sprint?.iteration.title ?? 'Progress over time'}
          </Text>
          {sprint && (
            <Text size="footnote" tone="ink-faint">
              {scheduleText(sprint, today)}
            </Text>
          )}
        </View>
        {sprint ? (
          <SprintProgress sprint={sprint} today={today} />
        ) : (
          <ProjectProgress planning={planning} />
        )}
      </View>
    </Card>
  );
}
