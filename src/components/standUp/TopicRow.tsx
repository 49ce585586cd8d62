import {View} from 'react-native';
import type {Project} from '../../domain/project';
import {statusFieldOf} from '../../domain/project/fields';
import type {Change} from '../../domain/standUp/change';
import type {Concern, Topic} from '../../domain/standUp/pages';
import {concernText, whenAndWho} from '../../domain/standUp/wording';
import {useRowInView} from '../../stores/resource';
import {
  Fact,
  Icon,
  OptionDot,
  Pressable,
  Text,
  type FactProps,
} from '../common';
import {ContentSummary} from '../content/list';
import {useRouter} from '../layout';

const CONCERN_LOOKS: Record<Concern['kind'], Omit<FactProps, 'label'>> = {
  overdue: {icon: 'calendar', tone: 'bad'},
  blocked: {icon: 'ban', tone: 'bad'},
  review: {icon: 'eye', tone: 'caution'},
};

function StatusName({name, project}: {name: string; project: Project}) {
  const option = statusFieldOf(project)?.options.find(it => it.name === name);
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <OptionDot color={option?.color} />
      <Text size="caption" tone="ink-soft" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}

function ChangeFacts({
  change,
  project,
  now,
}: {
  change: Change;
  project: Project;
  now: number;
}) {
  return (
    <>
      {change.from ? (
        <>
          <StatusName name={change.from} project={project} />
          <View role="img" aria-label="to">
            <Icon name="arrow-right" size={12} tone="ink-faint" />
          </View>
        </>
      ) : null}
      {change.isClosing ? (
        <Text size="caption" tone="ink-soft">
          {change.to}
        </Text>
      ) : (
        <StatusName name={change.to} project={project} />
      )}
      <Text size="caption" tone="ink-faint" className="shrink">
        {whenAndWho(change, now)}
      </Text>
    </>
  );
}

export function TopicRow({topic, now}: {topic: Topic; now: number}) {
  const {content, change, concerns} = topic;
  const {item, project} = topic.entry;
  const {subIssues} = content;
  const {openScreen} = useRouter();
  useRowInView(item);
  return (
    <Pressable
      role="button"
      testID="item"
      onPress={() =>
        openScreen('Item', {contentId: content.id, projectId: project.id})
      }
      className="flex-row px-3.5 py-2.5 active:bg-pressed">
      <ContentSummary content={content}>
        {change && <ChangeFacts change={change} project={project} now={now} />}
        {concerns.map((concern, index) => (
          <Fact
            key={index}
            {...CONCERN_LOOKS[concern.kind]}
            label={concernText(concern, now)}
          />
        ))}
        {subIssues && (
          <Fact
            icon="list-tree"
            label={`${subIssues.completed} of ${subIssues.total}`}
          />
        )}
      </ContentSummary>
    </Pressable>
  );
}
