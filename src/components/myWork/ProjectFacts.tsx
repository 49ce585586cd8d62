import {View} from 'react-native';
import {shortDay, type Day} from '../../domain/calendar';
import {lastOfEach} from '../../domain/lists';
import type {MyWorkBucket} from '../../domain/myWork';
import {dueOf, type Due} from '../../domain/myWork/projectFacts';
import {statusOf} from '../../domain/project/fieldValues';
import {nameKey} from '../../domain/text';
import {useWorkEntries} from '../../stores/myWork/workItems';
import {useDoneChoices} from '../../stores/preferences/doneStatusStore';
import {useToday} from '../../stores/todayStore';
import {Fact, OptionDot, Text, type FactProps} from '../common';

const BY_DAYS_LEFT = ['Due today', 'Due tomorrow'];

function dueFact({day, daysLeft}: Due, today: Day): FactProps {
  const date = shortDay(day, today);
  if (daysLeft < 0) {
    return {icon: 'calendar', label: `${date} · overdue`, tone: 'bad'};
  }
  const soon = BY_DAYS_LEFT[daysLeft];
  return {
    icon: 'calendar',
    label: soon ?? date,
    tone: soon ? 'caution' : undefined,
  };
}

interface ProjectFactsProps {
  bucket: MyWorkBucket;
  contentId: string;
}

/** A row's status in each of its projects, and when it is due. */
export function ProjectFacts({bucket, contentId}: ProjectFactsProps) {
  const entries = useWorkEntries(bucket, contentId);
  const today = useToday(({day}) => day);
  const doneChoices = useDoneChoices(({values}) => values);
  const due = dueOf(entries, today, doneChoices);
  const statuses = lastOfEach(
    entries.flatMap(entry => statusOf(entry) ?? []),
    ({name}) => nameKey(name),
  );
  return (
    <>
      {statuses.map(({name, color}) => (
        <View key={name} className="max-w-full flex-row items-center gap-1">
          <OptionDot color={color} />
          <Text
            size="caption"
            tone="ink-soft"
            numberOfLines={1}
            className="shrink">
            {name}
          </Text>
        </View>
      ))}
      {due && <Fact {...dueFact(due, today)} />}
    </>
  );
}
