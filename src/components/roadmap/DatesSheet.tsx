import {useState} from 'react';
import {View} from 'react-native';
import {addDays, today} from '../../domain/calendar';
import {disabledText} from '../../domain/disabledReason';
import {
  titleOf,
  withFieldValue,
  type Entry,
  type ProjectField,
  type ProjectItem,
} from '../../domain/project';
import {valueText} from '../../domain/project/fieldValues';
import {readTyped, typedTextOf} from '../../domain/project/typedValues';
import {barFieldsOf, type DateFields} from '../../domain/roadmap/dateFields';
import {planDates, type DatePlan} from '../../domain/roadmap/shift';
import {spanOf} from '../../domain/roadmap/span';
import {useAskedItem} from '../../stores/edit';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {saveDates} from '../../stores/roadmap/dateEdits';
import {useAccount} from '../../stores/scope';
import {Button, ButtonRow, Card, Notice, Row, Sheet, Text} from '../common';
import {FieldValuePicker} from '../project/fields';
import {DateInputs} from './DateInputs';

/** An item with no bar is offered the week from today. */
function firstTextsOf(item: ProjectItem, fields: DateFields) {
  const {start, target} = fields;
  const textOf = ({id}: ProjectField) => typedTextOf(item.fieldValues[id]);
  return spanOf(item, fields)
    ? {[start.id]: textOf(start), [target.id]: textOf(target)}
    : {[start.id]: today(), [target.id]: addDays(today(), 6)};
}

interface DatesSheetProps {
  entry: Entry;
  fields: DateFields;
  /** Says that the same can be done by dragging. */
  hasBar?: boolean;
  onShift(): void;
  onClose(): void;
}

/** Does by taps what dragging a bar does, and gives an item its first dates. */
export function DatesSheet({
  entry,
  fields,
  hasBar,
  onShift,
  onClose,
}: DatesSheetProps) {
  const account = useAccount();
  const disabledReason = disabledText(useProjectDisabledReason(entry.project));
  // Held as it was on opening, so that a refresh meanwhile isn't taken for an edit.
  const [item] = useState(useAskedItem(entry.item));
  const [typed, setTyped] = useState(() => firstTextsOf(item, fields));
  const [picked, setPicked] = useState(item);
  const [picking, setPicking] = useState<ProjectField>();
  const [refused, setRefused] = useState<typeof typed>();

  const own = barFieldsOf(item, fields);
  const shown = [
    ...new Set([own.start, own.target, fields.start, fields.target]),
  ];
  const dates = shown.filter(({type}) => type === 'date');
  const iterations = shown.filter(({type}) => type === 'iteration');
  const readings = dates.map(field => ({
    field,
    value: undefined,
    ...readTyped('date', typed[field.id] ?? ''),
  }));
  const plan = planDates({...entry, item}, fields, [
    ...readings,
    ...iterations.map(field => ({field, value: picked.fieldValues[field.id]})),
  ]);
  const clearing = planDates(
    plan.entry,
    fields,
    shown.map(field => ({field, value: undefined})),
  );
  const refusal = disabledReason ?? plan.refusal;

  function finish(chosen: DatePlan) {
    onClose();
    saveDates(account, chosen);
  }

  return (
    <Sheet
      title="Dates"
      subtitle={titleOf(entry)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {clearing.before && (
            <Button
              label="Clear"
              variant="secondary"
              disabled={Boolean(disabledReason)}
              hint={disabledReason}
              onPress={() => finish(clearing)}
              className="grow"
            />
          )}
          <Button
            label="Save"
            disabled={Boolean(refusal)}
            hint={refusal}
            onPress={() =>
              readings.some(({problem}) => problem)
                ? setRefused(typed)
                : finish(plan)
            }
            className="grow-[3]"
          />
        </ButtonRow>
      }>
      <View className="gap-3">
        {refusal ? <Notice tone="caution" title={refusal} /> : null}
        {plan.after?.isReversed && (
          <Notice
            tone="caution"
            title="The target date is before the start date"
          />
        )}
        {dates.length > 0 && (
          <DateInputs
            fields={dates}
            typed={typed}
            showsProblems={typed === refused}
            onChange={setTyped}
          />
        )}
        {(clearing.before || iterations.length > 0) && (
          <Card>
            {iterations.map(field => (
              <Row
                key={field.id}
                icon="repeat"
                label={field.name}
                value={valueText(field, picked.fieldValues[field.id]) || 'None'}
                disabled={Boolean(disabledReason)}
                onPress={() => setPicking(field)}
              />
            ))}
            {clearing.before && (
              <Row
                icon="move-horizontal"
                label="Shift by…"
                detail={
                  entry.content?.subIssues?.total
                    ? 'Alone, or with its open sub-issues'
                    : undefined
                }
                disabled={Boolean(disabledReason)}
                onPress={onShift}
              />
            )}
          </Card>
        )}
        {hasBar && !disabledReason && (
          <Text size="caption" tone="ink-faint" className="px-0.5">
            You can also hold a bar, or either end of it, and drag.
          </Text>
        )}
      </View>
      {picking && (
        <FieldValuePicker
          field={picking}
          value={picked.fieldValues[picking.id]}
          onPick={value => setPicked(withFieldValue(picked, picking.id, value))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Sheet>
  );
}
