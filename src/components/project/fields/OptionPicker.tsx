import {daysOf, isUnderWay, lastDayOf, today} from '../../../domain/calendar';
import type {Iteration, ProjectField} from '../../../domain/project';
import {choiceValue, pickedIn} from '../../../domain/project/fieldValues';
import {OptionDot, Picker, type PickerOption} from '../../common';
import type {FieldValuePickerProps} from './types';

/** The current and coming iterations, then past ones from the latest back. A field merged from several projects can have several current ones. */
function iterationsOf(field: ProjectField): PickerOption[] {
  const day = today();
  const isPast = (iteration: Iteration) => lastDayOf(iteration) < day;
  const option = (iteration: Iteration, timing: string) => ({
    id: iteration.id,
    label: iteration.title,
    detail: `${timing} · ${daysOf(iteration)}`,
  });
  return [
    ...field.iterations
      .filter(iteration => !isPast(iteration))
      .map(iteration =>
        option(iteration, isUnderWay(iteration, day) ? 'Current' : 'Planned'),
      ),
    ...field.iterations
      .filter(isPast)
      .reverse()
      .map(iteration => option(iteration, 'Past')),
  ];
}

const optionsOf = ({options}: ProjectField): PickerOption[] =>
  options.map(({id, name, color}) => ({
    id,
    label: name,
    leading: <OptionDot color={color} />,
  }));

/** For a select or an iteration field. */
export function OptionPicker({
  field,
  value,
  subtitle,
  onPick,
  onClose,
}: FieldValuePickerProps) {
  const isIteration = field.type === 'iteration';
  return (
    <Picker
      title={field.name}
      subtitle={subtitle}
      multiple={field.type === 'multi_select'}
      options={isIteration ? iterationsOf(field) : optionsOf(field)}
      selected={pickedIn(field, value).map(({id}) => id)}
      clearLabel="Clear"
      emptyText={`This field has no ${isIteration ? 'iterations' : 'options'} yet`}
      onPick={ids => onPick(choiceValue(field.type, ids))}
      onClose={onClose}
    />
  );
}
