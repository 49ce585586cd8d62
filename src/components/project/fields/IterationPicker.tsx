import {daysOf, iterationAt, lastDayOf, today} from '../../../domain/calendar';
import type {Iteration, ProjectField} from '../../../domain/project';
import {choiceIdsOf, choiceValue} from '../../../domain/project/fieldValues';
import {Picker, type PickerOption} from '../../common';
import type {FieldValuePickerProps} from './types';

/** The current and coming iterations, then past ones from the latest back. */
function optionsOf(field: ProjectField): PickerOption[] {
  const day = today();
  const current = iterationAt(field, 'current', day);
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
        option(iteration, iteration === current ? 'Current' : 'Planned'),
      ),
    ...field.iterations
      .filter(isPast)
      .reverse()
      .map(iteration => option(iteration, 'Past')),
  ];
}

export function IterationPicker({
  field,
  value,
  subtitle,
  onPick,
  onClose,
}: FieldValuePickerProps) {
  return (
    <Picker
      title={field.name}
      subtitle={subtitle}
      options={optionsOf(field)}
      selected={choiceIdsOf(value)}
      clearLabel="Clear"
      emptyText="This field has no iterations yet"
      onPick={ids => onPick(choiceValue('iteration', ids))}
      onClose={onClose}
    />
  );
}
