import {useState} from 'react';
import {Platform, View} from 'react-native';
import {today} from '../../../domain/calendar';
import type {FieldValue} from '../../../domain/project';
import {dateOf, textOf} from '../../../domain/project/fieldValues';
import {
  readTyped,
  typedTextOf,
  type TypedFieldType,
} from '../../../domain/project/typedValues';
import {
  Button,
  ButtonRow,
  LeaveDialog,
  Notice,
  Sheet,
  TextField,
  type InputProps,
} from '../../common';
import {DayChooser} from './DayChooser';
import type {FieldValuePickerProps} from './types';

const FIGURES: InputProps = {
  // The number pads of iOS have no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
  selectTextOnFocus: true,
};

export const DATE_INPUT: InputProps = {...FIGURES, placeholder: 'YYYY-MM-DD'};

const INPUTS: Record<TypedFieldType, InputProps> = {
  text: {autoFocus: true},
  number: {...FIGURES, autoFocus: true},
  date: DATE_INPUT,
};

interface TypedValueSheetProps extends Omit<FieldValuePickerProps, 'field'> {
  type: TypedFieldType;
  field: {name: string};
}

export function TypedValueSheet({
  type,
  field,
  value,
  subtitle,
  onPick,
  onClose,
  warningFor,
  keepsTypedText,
  notice,
  busy,
}: TypedValueSheetProps) {
  const [typed, setTyped] = useState(
    typedTextOf(value) || (type === 'date' ? today() : ''),
  );
  // Half-typed text is no mistake, so a problem shows only once Save was tried.
  const [refused, setRefused] = useState<string>();
  const [isLeaving, setIsLeaving] = useState(false);
  const reading = readTyped(type, typed);
  const warning = reading.value && warningFor?.(reading.value);
  const hasNewWords =
    Boolean(textOf(reading.value)) && textOf(reading.value) !== textOf(value);

  function finish(picked: FieldValue | undefined) {
    if (!keepsTypedText) {
      onClose();
    }
    onPick(picked);
  }

  function save() {
    if (reading.problem) {
      setRefused(typed);
    } else if (!busy && (reading.value || value)) {
      finish(reading.value);
    }
  }

  return (
    <Sheet
      title={field.name}
      subtitle={subtitle}
      onClose={hasNewWords && !busy ? () => setIsLeaving(true) : onClose}
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="secondary"
            disabled={busy}
            onPress={() => finish(undefined)}
            className="grow"
          />
          <Button
            label="Save"
            busy={busy}
            disabled={!typed.trim() && !value}
            onPress={save}
            className="grow-[3]"
          />
        </ButtonRow>
      }>
      <View className="gap-2">
        <TextField
          {...INPUTS[type]}
          label={field.name}
          hideLabel
          value={typed}
          error={typed === refused ? reading.problem : undefined}
          onChangeText={setTyped}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={save}
        />
        {warning ? <Notice tone="caution" title={warning} /> : null}
        {notice}
        {type === 'date' && (
          <DayChooser day={dateOf(reading.value)} onChange={setTyped} />
        )}
      </View>
      {isLeaving && (
        <LeaveDialog
          title="Discard what you typed?"
          onConfirm={onClose}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Sheet>
  );
}
