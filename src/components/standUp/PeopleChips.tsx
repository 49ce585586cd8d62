import {View} from 'react-native';
import type {StandUpPage} from '../../domain/standUp/pages';
import {Avatar, ChoiceChips} from '../common';
import {WIDE_PAGE} from '../layout';

interface PeopleChipsProps {
  pages: StandUpPage[];
  page: StandUpPage;
  onChange(name: string): void;
}

export function PeopleChips({pages, page, onChange}: PeopleChipsProps) {
  const choices = pages.map(({name, person}) => ({
    id: name,
    label: name,
    leading: person && (
      <View className="-ml-1.5">
        <Avatar person={person} />
      </View>
    ),
    selected: name === page.name,
    onPress: () => onChange(name),
  }));
  return (
    <View className={`${WIDE_PAGE} pt-1.5`}>
      <ChoiceChips label="People" choices={choices} />
    </View>
  );
}
