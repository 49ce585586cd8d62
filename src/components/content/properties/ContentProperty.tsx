import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {MAX_ASSIGNEES, type Property} from '../../../domain/content/detail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {Avatars, LabelBadge, LabelDot, Text} from '../../common';
import {CONTENT_PICKERS} from './contentPickers';
import {
  PropertyControl,
  type PropertyLook,
  type ShownValue,
} from './PropertyControl';

const MAX_NAMED_PEOPLE = 2;
const MAX_LABELS_ON_CHIP = 3;

function shownAssignees({assignees}: Content): ShownValue {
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

function shownLabels({labels}: Content): ShownValue {
  const names = labels.map(({name}) => name);
  const rest = labels.length - MAX_LABELS_ON_CHIP;
  return {
    text: names.join(', '),
    chip: {
      leading: (
        <View className="flex-row pl-1">
          {labels.slice(0, MAX_LABELS_ON_CHIP).map(({id, color}) => (
            <View key={id} className="-ml-1">
              <LabelDot color={color} />
            </View>
          ))}
        </View>
      ),
      label: names.slice(0, MAX_LABELS_ON_CHIP).join(', '),
      detail: rest > 0 ? `+${rest}` : undefined,
    },
    drawing: labels.map(label => <LabelBadge key={label.id} label={label} />),
  };
}

const PROPERTIES: Record<
  Property,
  {label: string; show(content: Content): ShownValue}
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
    show: ({issueType}) => ({text: issueType, chip: {icon: 'shapes'}}),
  },
};

interface ContentPropertyProps {
  content: Content;
  property: Property;
  look?: PropertyLook;
}

/** A property that belongs to the content itself, whichever projects hold it. */
export function ContentProperty({
  content,
  property,
  look,
}: ContentPropertyProps) {
  const Picker = CONTENT_PICKERS[property];
  const {label, show} = PROPERTIES[property];
  return (
    <PropertyControl
      {...show(content)}
      label={label}
      look={look}
      target={{id: content.id, aspect: property}}
      disabledReason={useContentDisabledReason(content, property)}
      renderPicker={onClose => <Picker content={content} onClose={onClose} />}
    />
  );
}
