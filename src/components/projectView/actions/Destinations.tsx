import {useState} from 'react';
import {View} from 'react-native';
import type {Entry} from '../../../domain/project';
import {movesContent, planMove} from '../../../domain/projectItem/plans';
import {arrangementLabel} from '../../../domain/projectView/arrangement';
import {
  groupEntries,
  groupingFieldOf,
} from '../../../domain/projectView/grouping';
import type {Grouping} from '../../../domain/projectView/viewConfig';
import type {Move} from '../../../stores/projectItem/itemMoves';
import type {ItemView} from '../../../stores/projectView/itemView';
import {Card, OptionDot, PickerRow, Row, SectionLabel} from '../../common';
import {PropertyPicker} from '../../content/properties';

const BY_STATUS: Grouping = {by: 'status'};

/** The view's groups and lanes, where a move can set them. Status is offered unless another field groups the view. */
function destinationsOf(
  entry: Entry,
  {grouping, groups, swimlanes, lanes}: ItemView,
) {
  const {project} = entry;
  const all = [{grouping, groups}];
  if (swimlanes && lanes) {
    all.push({grouping: swimlanes, groups: lanes});
  }
  if (
    !groupingFieldOf(project, grouping) &&
    all.every(it => it.grouping.by !== 'status')
  ) {
    all.unshift({
      grouping: BY_STATUS,
      groups: groupEntries([entry], [project], BY_STATUS),
    });
  }
  return all.filter(
    it => groupingFieldOf(project, it.grouping) || movesContent(it.grouping),
  );
}

export interface ChoicesProps {
  entry: Entry;
  view: ItemView;
  disabled: boolean;
  onMove(move: Move): void;
}

/** Leads to the repository's milestones or types that no item in view has. */
function OtherChoice({
  entry,
  grouping,
  disabled,
  onMove,
}: ChoicesProps & {grouping: Grouping}) {
  const [isPicking, setIsPicking] = useState(false);
  const {content} = entry;
  const {by} = grouping;
  const isOffered =
    by === 'milestone' || (by === 'type' && content?.kind === 'issue');
  if (!isOffered || !content?.repository) {
    return null;
  }
  return (
    <Card className="mt-2">
      <Row
        label={`Another ${by}…`}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PropertyPicker
          property={by === 'type' ? 'issueType' : 'milestone'}
          repositoryId={content.repository.id}
          canClear={false}
          onPick={choices =>
            choices.forEach(choice => {
              const value =
                'title' in choice
                  ? {milestone: choice}
                  : {issueType: choice.name};
              const moved = {...entry, content: {...content, ...value}};
              onMove({group: groupEntries([moved], [], grouping)[0]});
            })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

export function Destinations(props: ChoicesProps) {
  const {entry, view, disabled, onMove} = props;
  return destinationsOf(entry, view).map(({grouping, groups}) => {
    const name =
      groupingFieldOf(entry.project, grouping)?.name ??
      arrangementLabel(grouping);
    return (
      <View key={name}>
        <SectionLabel>{name}</SectionLabel>
        <Card>
          {groups.map(group => {
            const {refusal} = planMove(entry, group);
            return (
              <PickerRow
                key={group.key}
                option={{
                  id: group.key,
                  label: group.title,
                  detail: refusal,
                  leading: <OptionDot color={group.color} />,
                  disabled: disabled || Boolean(refusal),
                }}
                checked={group.entries.includes(entry)}
                onPress={() => onMove({group})}
              />
            );
          })}
        </Card>
        <OtherChoice {...props} grouping={grouping} />
      </View>
    );
  });
}
