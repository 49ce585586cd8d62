import {View} from 'react-native';
import {MAX_ASSIGNEES, type Property} from '../../../domain/content/detail';
import type {NewProperties} from '../../../domain/content/unsaved';
import {Avatars, LabelBadge, LabelDot, Text} from '../../common';
import type {ShownValue} from './PropertyControl';

/** For a label that a template gives by its name alone. */
export const UNKNOWN_LABEL_COLOR = '8b94a6';

const MAX_NAMED_PEOPLE = 2;
const MAX_LABELS_ON_CHIP = 3;

function shownAssignees({assignees = []}: NewProperties): ShownValue {
  const text = assignees.map(({login}) => login).join(', ');
  return {
    text,
    chip: {
      leading: <Avatars people={assignees} />,
      label: assignees.length > 1 ? '' : text,
    },
    drawing: (
      <>
        <Avatars people={assignees} max={MAX_ASSIGNEES} />
        {assignees.length <= MAX_NAMED_PEOPLE && (
          <Text className="shrink text-right">{text}</Text>
        )}
      </>
    ),
  };
}

function shownLabels({labels = []}: NewProperties): ShownValue {
  const names = labels.map(({name}) => name);
  const rest = labels.length - MAX_LABELS_ON_CHIP;
  return {
    text: names.join(', '),
    chip: {
      leading: (
        <View className="flex-row pl-1">
          {labels
            .slice(0, MAX_LABELS_ON_CHIP)
            .map(({name, color = UNKNOWN_LABEL_COLOR}) => (
              <View key={name} className="-ml-1">
                <LabelDot color={color} />
              </View>
            ))}
        </View>
      ),
      label: names.slice(0, MAX_LABELS_ON_CHIP).join(', '),
      detail: rest > 0 ? `+${rest}` : undefined,
    },
    drawing: labels.map(({name, color = UNKNOWN_LABEL_COLOR}) => (
      <LabelBadge key={name} label={{name, color}} />
    )),
  };
}

const PROPERTIES: Record<
  Property,
  {label: string; show(values: NewProperties): ShownValue}
> = {
  assignees: {label: 'Assignees', show: shownAssignees},
  labels: {label: 'Labels', show: shownLabels},
  milestone: {
    label: 'Milestone',
    show: ({milestone}) => ({
      text: milestone?.title,
      chip: {icon: 'milestone'},
    }),
  },
  issueType: {
    label: 'Type',
    show: ({issueType}) => ({
      text: issueType ?? undefined,
      chip: {icon: 'shapes'},
    }),
  },
};

/** How a property reads, on an item that exists or on one that is being written. */
export function shownProperty(property: Property, values: NewProperties) {
  const {label, show} = PROPERTIES[property];
  return {label, ...show(values)};
}
