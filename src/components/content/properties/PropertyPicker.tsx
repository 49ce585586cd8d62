import {useState} from 'react';
import {
  choiceName,
  type Choices,
  type Property,
} from '../../../domain/content/detail';
import {lastOfEach} from '../../../domain/lists';
import {useChoices} from '../../../stores/repository/choices';
import {
  Avatar,
  Icon,
  LabelDot,
  matchingOptions,
  OptionDot,
  Picker,
  type PickerOption,
  type PickerProps,
} from '../../common';

type Look<Choice> = Pick<PickerProps, 'title' | 'multiple' | 'emptyText'> & {
  describe(choice: Choice): Pick<PickerOption, 'detail' | 'leading'>;
};

const LOOKS: {[Name in Property]: Look<Choices[Name]>} = {
  assignees: {
    title: 'Assignees',
    multiple: true,
    describe: person => ({
      detail: person.isBot ? 'Bot' : (person.name ?? undefined),
      leading: <Avatar person={person} size={24} />,
    }),
  },
  labels: {
    title: 'Labels',
    multiple: true,
    emptyText: 'This repository has no labels',
    describe: ({color, description}) => ({
      detail: description ?? undefined,
      leading: <LabelDot color={color} />,
    }),
  },
  milestone: {
    title: 'Milestone',
    emptyText: 'This repository has no milestones',
    describe: ({closed, dueOn}) => ({
      detail: closed
        ? 'Closed'
        : dueOn
          ? `Due ${dueOn.slice(0, 10)}`
          : undefined,
      leading: <Icon name="milestone" size={16} tone="ink-faint" />,
    }),
  },
  issueType: {
    title: 'Type',
    emptyText: 'This organization has no issue types',
    describe: ({color}) => ({leading: <OptionDot color={color} />}),
  },
};

interface PropertyPickerProps<Name extends Property> extends Pick<
  PickerProps,
  'subtitle' | 'onClose'
> {
  property: Name;
  title?: string;
  /** Without one, only `pinned` is offered. */
  repositoryId?: string;
  /** Offered at the top, and before the repository has answered. */
  pinned?: readonly Choices[Name][];
  selectedNames?: readonly string[];
  canClear?: boolean;
  isOffered?(choice: Choices[Name]): boolean;
  onPick(choices: Choices[Name][]): void;
}

/** Picks from one of a repository's lists, which it searches and pages. It writes nothing itself. */
export function PropertyPicker<Name extends Property>({
  property,
  repositoryId,
  pinned = [],
  selectedNames,
  canClear = true,
  isOffered = () => true,
  onPick,
  ...sheet
}: PropertyPickerProps<Name>) {
  const {describe, ...look} = LOOKS[property];
  const [typed, setTyped] = useState('');
  // A choice that was ticked in one search is still chosen in the next.
  const [foundEarlier, setFoundEarlier] = useState<Choices[Name][]>([]);
  const wanted = typed.trim().replace(/^@/, '');
  const {choices, ...paging} = useChoices(property, repositoryId, wanted);
  const offered = lastOfEach([...pinned, ...choices], choiceName).filter(
    isOffered,
  );
  const known = lastOfEach([...foundEarlier, ...offered], choiceName);
  const options = offered.map(choice => ({
    id: choiceName(choice),
    label: choiceName(choice),
    ...describe(choice),
  }));

  function search(text: string) {
    setFoundEarlier(known);
    setTyped(text);
  }

  return (
    <Picker
      {...look}
      {...sheet}
      {...(repositoryId ? paging : {})}
      options={matchingOptions(options, wanted)}
      selected={selectedNames}
      search={{value: typed, onChange: search}}
      clearLabel={canClear ? 'Clear' : undefined}
      onPick={names =>
        onPick(known.filter(choice => names.includes(choiceName(choice))))
      }
    />
  );
}
