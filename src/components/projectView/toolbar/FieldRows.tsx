import {useState} from 'react';
import {numberFieldsOf} from '../../../domain/project/weight';
import {arrangementKey, byField} from '../../../domain/projectView/arrangement';
import {fieldLabel, fieldsFor} from '../../../domain/projectView/shownFields';
import {
  isReferredTo,
  type Grouping,
} from '../../../domain/projectView/viewConfig';
import {useWeightChoices} from '../../../stores/preferences/weightsStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewFields} from '../../../stores/projectView/useViewFields';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Picker, Row} from '../../common';
import {ArrangementRow} from './ArrangementRow';

const NO_SUM = {by: 'none'} as const;

/** Chooses what rows and cards show, or a table's columns, in the order of ticking. */
export function FieldsRow({view}: {view: ItemView}) {
  const {scope, projects} = view;
  const update = useViewStates(state => state.update);
  const [isPicking, setIsPicking] = useState(false);
  const {fields} = useViewFields(view);
  const shown = view.shownFields ?? fields;
  const all = fieldsFor(projects, scope);
  return (
    <>
      <Row
        label="Fields"
        value={`${shown.length} shown`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Picker
          title="Fields"
          multiple
          options={all.map(field => ({
            id: arrangementKey(field),
            label: fieldLabel(field),
          }))}
          selected={shown.map(arrangementKey)}
          onPick={keys =>
            update(scope, {
              shownFields: keys.flatMap(
                key => all.find(field => arrangementKey(field) === key) ?? [],
              ),
            })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Chooses the weight of each project that has the field. */
export function SumRow({
  view: {scope, projects, weightFields},
}: {
  view: ItemView;
}) {
  const save = useWeightChoices(state => state.save);
  const [summed = NO_SUM] = byField(
    Object.values(weightFields).flatMap(field => field ?? []),
    scope,
  );

  function choose(way: Grouping) {
    for (const project of projects) {
      const field = numberFieldsOf(project).find(
        it => way.by === 'field' && isReferredTo(way.field, it),
      );
      if (field || way.by === 'none') {
        save(project.id, {fieldId: field?.id});
      }
    }
  }

  return (
    <ArrangementRow<Grouping>
      label="Sum"
      ways={[...byField(projects.flatMap(numberFieldsOf), scope), NO_SUM]}
      value={summed}
      onChange={choose}
    />
  );
}
