import {View} from 'react-native';
import {byField} from '../../../domain/projectView/arrangement';
import {refWithin} from '../../../domain/projectView/viewConfig';
import {
  chosenDateFields,
  dateFieldsOf,
  ENDS,
  holdsDates,
} from '../../../domain/roadmap/dateFields';
import {capitalized} from '../../../domain/text';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useRoadmapSettings} from '../../../stores/roadmap/roadmapSettings';
import {Button, Card, Text} from '../../common';
import {ArrangementRow} from './ArrangementRow';

const NOTES = {
  none: 'There are no date or iteration fields to choose from.',
  guessed:
    'GitHub doesn’t tell apps which fields a roadmap uses, so these are a guess. An item without dates is placed by its iteration.',
  followed: 'A project that lacks these fields uses its own.',
};

/** Chooses the fields at which a roadmap's bars start and end. */
export function DateFieldRows({view}: {view: ItemView}) {
  const {scope, projects} = view;
  const {dateFields, chooseDateFields} = useRoadmapSettings(scope);
  const chosen = projects
    .map(project => chosenDateFields(project, dateFields))
    .find(Boolean);
  const inUse = chosen ?? projects.map(it => dateFieldsOf(it)).find(Boolean);
  const refs = inUse && {
    start: refWithin(scope, inUse.start),
    target: refWithin(scope, inUse.target),
  };
  const ways = byField(
    projects.flatMap(({fields}) => fields.filter(holdsDates)),
    scope,
  );
  const note = [
    !inUse && NOTES.none,
    inUse && !chosen && NOTES.guessed,
    inUse && projects.length > 1 && NOTES.followed,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View className="gap-3">
      {refs && (
        <Card>
          {ENDS.map(end => (
            <ArrangementRow
              key={end}
              label={`${capitalized(end)} field`}
              ways={ways}
              value={{by: 'field', field: refs[end]}}
              onChange={({field}) => chooseDateFields({...refs, [end]: field})}
            />
          ))}
        </Card>
      )}
      {note ? (
        <Text size="footnote" tone="ink-soft" className="px-0.5">
          {note}
        </Text>
      ) : null}
      {chosen && (
        <Button
          label="Reset date fields"
          variant="plain"
          onPress={() => chooseDateFields(undefined)}
        />
      )}
    </View>
  );
}
