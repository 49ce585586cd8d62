import {useState} from 'react';
import {View} from 'react-native';
import {excessOf} from '../../../domain/planning/capacity';
import {Avatar, Card, Icon, Row} from '../../common';
import {BarRow} from '../BarRow';
import {EntriesSheet, sectionsOf} from '../EntryList';
import {Section} from '../Section';
import {
  figureText,
  loadText,
  progressText,
  unitText,
  unweightedText,
} from '../wording';
import {CapacitySheet} from './CapacitySheet';
import type {SprintProps, SprintSheetProps} from './types';
import {useLoads, type LoadAndCapacity} from './useLoads';

const nameOf = ({person}: LoadAndCapacity) => person?.login ?? 'Unassigned';
const keyOf = ({person}: LoadAndCapacity) => person?.id ?? '';

function LoadSheet({
  load,
  onClose,
  ...props
}: SprintSheetProps & {load: LoadAndCapacity}) {
  const {person, capacity} = load;
  const {measure, iteration} = props.sprint;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <EntriesSheet
      title={nameOf(load)}
      subtitle={`${iteration.title} · ${progressText(load)} ${unitText(measure)}`}
      sections={sectionsOf(load)}
      measure={measure}
      emptyText="Nothing in this sprint"
      onClose={onClose}>
      {person && (
        <View className="px-4 pt-1">
          <Card>
            <Row
              label="Capacity"
              value={capacity === undefined ? 'Not set' : figureText(capacity)}
              onPress={() => setIsEditing(true)}
            />
          </Card>
          {isEditing && (
            <CapacitySheet
              {...props}
              person={person}
              onClose={() => setIsEditing(false)}
            />
          )}
        </View>
      )}
    </EntriesSheet>
  );
}

export function Loads(props: SprintProps) {
  const {measure, timing} = props.sprint;
  const loads = useLoads(props);
  const [listedKey, setListedKey] = useState<string>();
  const listed = loads.find(load => keyOf(load) === listedKey);
  const heaviest = Math.max(...loads.map(it => (it.person ? it.scope : 0)));

  function rowOf(load: LoadAndCapacity) {
    const {person, done, scope, capacity} = load;
    const lacksCapacity = person && capacity === undefined && timing !== 'past';
    return (
      <BarRow
        key={keyOf(load)}
        leading={
          person ? (
            <Avatar person={person} size={24} />
          ) : (
            <Icon name="user" size={24} />
          )
        }
        label={nameOf(load)}
        value={[
          loadText(scope, capacity),
          unweightedText(load, measure) ?? (lacksCapacity && 'Set capacity'),
        ]
          .filter(Boolean)
          .join(' · ')}
        tone={excessOf(scope, capacity) > 0 ? 'bad' : undefined}
        bar={person && {done, scope, limit: capacity ?? heaviest}}
        onPress={() => setListedKey(keyOf(load))}
      />
    );
  }

  return (
    <>
      <Section label="Load against capacity">
        {loads.map(rowOf)}
        {loads.length === 0 && (
          <Row
            icon="inbox"
            label="This sprint has no items"
            detail={
              timing === 'past' ? undefined : 'Add some from the backlog.'
            }
          />
        )}
      </Section>
      {listed && (
        <LoadSheet
          {...props}
          load={listed}
          onClose={() => setListedKey(undefined)}
        />
      )}
    </>
  );
}
