import {useState} from 'react';
import {dayRangeText} from '../../../domain/calendar';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import type {Entry} from '../../../domain/project';
import {startFieldOf, targetFieldOf} from '../../../domain/project/fields';
import type {DateFields} from '../../../domain/roadmap/dateFields';
import {spanOf, type Span} from '../../../domain/roadmap/span';
import {useIsPending} from '../../../stores/edit';
import {useToday} from '../../../stores/todayStore';
import {Chip, Icon} from '../../common';
import {DatesSheet, ShiftItemSheet} from '../../roadmap';
import {FieldProperty} from './FieldProperty';
import {useItemFields, type Membership} from './useItemFields';

export function StatusChip(membership: Membership) {
  const {status, propsOf} = useItemFields(membership);
  return status && <FieldProperty {...propsOf(status)} look="fixedChip" />;
}

interface DatesChipProps {
  entry: Entry;
  fields: DateFields;
  span: Span;
  warning?: string;
  disabledReason?: DisabledReason;
}

function DatesChip({
  entry,
  fields,
  span,
  warning,
  disabledReason,
}: DatesChipProps) {
  const [sheet, setSheet] = useState<'dates' | 'shift'>();
  const close = () => setSheet(undefined);
  const isStartPending = useIsPending(entry.item.id, fields.start.id);
  const isTargetPending = useIsPending(entry.item.id, fields.target.id);
  const today = useToday(({day}) => day);
  const text = dayRangeText(span.start, span.target, today);
  return (
    <>
      <Chip
        variant="value"
        label={text}
        aria-label={`Dates, ${warning ?? text}`}
        leading={
          <Icon
            name={warning ? 'triangle-alert' : 'calendar'}
            tone={warning ? 'caution' : undefined}
            size={14}
          />
        }
        hint={disabledText(disabledReason)}
        disabled={Boolean(disabledReason)}
        pending={isStartPending || isTargetPending}
        onPress={() => setSheet('dates')}
      />
      {sheet === 'dates' && (
        <DatesSheet
          entry={entry}
          fields={fields}
          onShift={() => setSheet('shift')}
          onClose={close}
        />
      )}
      {sheet === 'shift' && (
        <ShiftItemSheet entries={[entry]} onClose={close} />
      )}
    </>
  );
}

/** The fields that have a value, apart from Status. A start and a target date share a chip. */
export function FieldChips(membership: Membership) {
  const {content, entry} = membership;
  const {others, warning, propsOf} = useItemFields(membership);
  const [start, target] = [startFieldOf, targetFieldOf]
    .map(fieldOf => fieldOf(entry.project))
    .filter(field => field && entry.item.fieldValues[field.id]);
  const dates = start && target && start !== target && {start, target};
  const span = dates && spanOf(entry.item, dates);
  return (
    <>
      {others
        .filter(field => !span || (field !== start && field !== target))
        .map(field => (
          <FieldProperty key={field.id} {...propsOf(field)} look="chip" />
        ))}
      {span && (
        <DatesChip
          entry={{...entry, content}}
          fields={dates}
          span={span}
          warning={warning}
          disabledReason={
            propsOf(dates.start).disabledReason ??
            propsOf(dates.target).disabledReason
          }
        />
      )}
    </>
  );
}
