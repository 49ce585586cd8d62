import type {Content} from '../../../domain/content';
import {choiceName, type Choices} from '../../../domain/content/detail';
import type {Entry} from '../../../domain/project';
import {usualRepositories} from '../../../domain/repository';
import {countOf, distinctByName} from '../../../domain/text';
import type {BulkPropertyEdit} from '../../../stores/content/bulkProperties';
import type {ListName} from '../../../stores/content/listEdits';
import {useAccount} from '../../../stores/scope';
import {ActionSheet} from '../../common';
import {PropertyPicker} from '../../content/properties';

export const PROPERTY_ACTIONS = [
  {property: 'assignees', label: 'Set assignees…', icon: 'user'},
  {property: 'labels', label: 'Set labels…', icon: 'tag'},
  {property: 'milestone', label: 'Set milestone…', icon: 'milestone'},
  {property: 'issueType', label: 'Set type…', icon: 'circle-dot'},
  {property: 'state', label: 'Close or reopen…', icon: 'circle-check'},
  {property: 'assignees', label: 'Remove assignees…', icon: 'x', removes: true},
  {property: 'labels', label: 'Remove labels…', icon: 'x', removes: true},
] as const;

export type PropertyAction = (typeof PROPERTY_ACTIONS)[number];

const STATES = [
  {state: 'completed', label: 'Close as completed', icon: 'circle-check'},
  {state: 'not_planned', label: 'Close as not planned', icon: 'circle-slash'},
  {state: 'open', label: 'Reopen', icon: 'refresh-cw'},
] as const;

interface BulkPropertySheetProps {
  action: PropertyAction;
  selected: Entry[];
  /** Their repository stands in where only drafts are selected. */
  others: readonly Entry[];
  /** `detail` says in a word or two what is being done. */
  onPick(edit: BulkPropertyEdit, detail: string): void;
  onClose(): void;
}

/** Picks a property's value for all the selected items. */
export function BulkPropertySheet({
  action,
  selected,
  others,
  onPick,
  onClose,
}: BulkPropertySheetProps) {
  const {viewer} = useAccount();
  const {property} = action;
  const removes = 'removes' in action;
  const contents = selected.flatMap(({content}) => content ?? []);
  const sheet = {subtitle: countOf(selected.length, 'item'), onClose};
  const repositoryId = (
    usualRepositories(selected)[0] ?? usualRepositories([...others])[0]
  )?.id;

  /** What all of them have starts ticked. What only some have is left as it is, unless it gets ticked. */
  function listPicker<Name extends ListName>(
    list: Name,
    membersOf: (content: Content) => Choices[Name][],
    suggested: Choices[Name][],
    onChange: (added: Choices[Name][], removed: Choices[Name][]) => void,
  ) {
    const present = distinctByName(contents.flatMap(membersOf), choiceName);
    const isIn = (members: Choices[Name][], member: Choices[Name]) =>
      members.map(choiceName).includes(choiceName(member));
    const shared = present.filter(member =>
      contents.every(content => isIn(membersOf(content), member)),
    );
    const picker = {...sheet, property: list, canClear: false};
    return removes ? (
      <PropertyPicker
        {...picker}
        title={`Remove ${list}`}
        pinned={present}
        onPick={picked => onChange([], picked)}
      />
    ) : (
      <PropertyPicker
        {...picker}
        repositoryId={repositoryId}
        pinned={[...present, ...suggested]}
        selectedNames={shared.map(choiceName)}
        onPick={picked =>
          onChange(
            picked.filter(member => !isIn(shared, member)),
            shared.filter(member => !isIn(picked, member)),
          )
        }
      />
    );
  }

  switch (property) {
    case 'assignees':
      return listPicker(
        property,
        ({assignees}) => assignees,
        [viewer],
        (added, removed) => onPick({property, added, removed}, 'Assignees'),
      );
    case 'labels':
      return listPicker(
        property,
        ({labels}) => labels,
        [],
        (added, removed) =>
          onPick(
            {
              property,
              added: added.map(choiceName),
              removed: removed.map(choiceName),
            },
            'Labels',
          ),
      );
    case 'milestone':
    case 'issueType':
      return (
        <PropertyPicker
          {...sheet}
          property={property}
          repositoryId={repositoryId}
          onPick={([choice]) =>
            onPick(
              {property, name: choice && choiceName(choice)},
              property === 'milestone' ? 'Milestone' : 'Type',
            )
          }
        />
      );
    case 'state':
      return (
        <ActionSheet
          {...sheet}
          title="Close or reopen"
          actions={STATES.map(({state, ...look}) => ({
            ...look,
            onPress: () =>
              onPick(
                {property, state},
                state === 'open' ? 'Reopened' : 'Closed',
              ),
          }))}
        />
      );
  }
}
