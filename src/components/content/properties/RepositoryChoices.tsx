import {useState} from 'react';
import type {Choices, Property} from '../../../domain/content/detail';
import {lastOfEach} from '../../../domain/lists';
import {useChoices} from '../../../stores/repository/choices';
import {
  matchingOptions,
  Picker,
  type PickerOption,
  type PickerProps,
} from '../../common';

interface RepositoryChoicesProps<Name extends Property> extends Pick<
  PickerProps,
  'title' | 'multiple' | 'emptyText' | 'onClose'
> {
  property: Name;
  repositoryId?: string;
  /** Offered at the top, and before the repository has answered. */
  pinned?: Choices[Name][];
  isOffered?(choice: Choices[Name]): boolean;
  isSelected(choice: Choices[Name]): boolean;
  describe(choice: Choices[Name]): Omit<PickerOption, 'id'>;
  onPick(ids: string[], offered: Choices[Name][]): void;
}

/** A picker over one of a repository's lists, which searches and pages. */
export function RepositoryChoices<Name extends Property>({
  property,
  repositoryId,
  pinned = [],
  isOffered = () => true,
  isSelected,
  describe,
  onPick,
  ...picker
}: RepositoryChoicesProps<Name>) {
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().replace(/^@/, '');
  const {choices, ...paging} = useChoices(property, repositoryId, wanted);
  const offered = lastOfEach([...pinned, ...choices], ({id}) => id).filter(
    isOffered,
  );
  const options = matchingOptions(
    offered.map(choice => ({id: choice.id, ...describe(choice)})),
    wanted,
  );
  return (
    <Picker
      {...picker}
      {...paging}
      options={options}
      selected={offered.filter(isSelected).map(({id}) => id)}
      search={{value: typed, onChange: setTyped}}
      clearLabel="Clear"
      onPick={ids => onPick(ids, offered)}
    />
  );
}
