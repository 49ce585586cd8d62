import {useState} from 'react';
import type {Day} from '../../../domain/calendar';
import {dateOf} from '../../../domain/project/fieldValues';
import {Row} from '../../common';
import {TypedValueSheet} from './TypedValueSheet';

interface DayRowProps {
  label: string;
  day?: Day;
  disabled?: boolean;
  /** Undefined if it was cleared. */
  onChange(day: Day | undefined): void;
}

/** A date in a form, which is picked as a date field's value is. */
export function DayRow({label, day, disabled, onChange}: DayRowProps) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        label={label}
        value={day || 'None'}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TypedValueSheet
          type="date"
          field={{name: label}}
          value={day ? {type: 'date', date: day} : undefined}
          onPick={value => onChange(dateOf(value))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
