import {useState} from 'react';
import {numberFieldsOf} from '../../../domain/project/weight';
import {
  arrangementKey,
  asNamedNow,
  byField,
} from '../../../domain/projectView/arrangement';
import {fieldLabel, fieldsFor} from '../../../domain/projectView/shownFields';
import type {SumChoice} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useLocalSettings} from '../../../stores/projectView/useLocalSettings';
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

export function SumRow({view: {scope, projects, sumFields}}: {view: ItemView}) {
  const {sum, choose} = useLocalSettings(scope);
  const [summed = NO_SUM] = byField(
    Object.values(sumFields).flatMap(field => field ?? []),
    scope,
  );
  return (
    <ArrangementRow<SumChoice>
      label="Sum"
      ways={[...byField(projects.flatMap(numberFieldsOf), scope), NO_SUM]}
      value={(sum && asNamedNow(sum, projects)) ?? summed}
      onChange={chosen => choose({sum: chosen})}
    />
  );
}
