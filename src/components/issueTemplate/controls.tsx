import {useState} from 'react';
import {View} from 'react-native';
import type {
  Answers,
  FormField,
  TextFormField,
} from '../../domain/issueTemplate';
import {choiceAnswer, textAnswer} from '../../domain/issueTemplate/answers';
import {toggled} from '../../domain/lists';
import {
  Card,
  CheckMark,
  Picker,
  Pressable,
  Row,
  Text,
  TextField,
} from '../common';
import {SuggestingField} from '../conversation';
import {Markdown} from '../markdown';

export interface ControlProps<Field> {
  field: Field;
  answers: Answers;
  repository?: string;
  readOnly: boolean;
  error?: string;
  onAnswer(value: string | string[]): void;
}

type PropsOf<Type> = ControlProps<Extract<FormField, {type: Type}>>;

const REQUIRED = 'Required';
const NO_UPLOADS =
  'GitHub takes files only on its website. Paste a link to yours.';
const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

export function RequiredMark() {
  return (
    <Text size="caption" tone="ink-faint">
      {REQUIRED}
    </Text>
  );
}

export function TextAnswer({
  field,
  answers,
  repository,
  onAnswer,
  ...state
}: ControlProps<TextFormField>) {
  const input = {
    ...state,
    label: field.label,
    hideLabel: true,
    placeholder: field.placeholder,
    accessibilityHint: field.isRequired ? REQUIRED : undefined,
    value: textAnswer(field, answers),
    onChangeText: onAnswer,
  };
  if (field.type === 'input') {
    return <TextField {...input} />;
  }
  if (field.type === 'upload') {
    return <TextField {...input} {...VERBATIM} multiline hint={NO_UPLOADS} />;
  }
  return field.render ? (
    <TextField
      {...input}
      {...VERBATIM}
      multiline
      minLines={4}
      hint="Sent as a code block."
    />
  ) : (
    <SuggestingField
      {...input}
      repository={repository}
      minLines={4}
      hasFormatBar
    />
  );
}

export function Dropdown({
  field,
  answers,
  readOnly,
  onAnswer,
}: PropsOf<'dropdown'>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choiceAnswer(field, answers);
  const text = chosen.join(', ');
  return (
    <>
      <Card>
        <Row
          label={text || 'Choose…'}
          aria-label={`${field.label}, ${text || 'None'}`}
          tone={text ? 'ink' : 'ink-faint'}
          hint={field.isRequired ? REQUIRED : undefined}
          trailingIcon="chevron-down"
          disabled={readOnly}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Picker
          title={field.label}
          options={field.options.map(label => ({id: label, label}))}
          selected={chosen}
          multiple={field.isMultiple}
          clearLabel={field.isRequired ? undefined : 'Clear'}
          onPick={onAnswer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const withoutAddresses = (markdown: string) =>
  markdown.replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1');

export function Checkboxes({
  field,
  answers,
  repository,
  readOnly,
  onAnswer,
}: PropsOf<'checkboxes'>) {
  const ticked = choiceAnswer(field, answers);
  return (
    <Card>
      {field.options.map(option => {
        const isRequired = field.requiredOptions.includes(option);
        const toggle = () => onAnswer(toggled(ticked, option));
        // The label stands beside the checkbox, so that a screen reader reaches its links.
        return (
          <View key={option} className="flex-row">
            <Pressable
              role="checkbox"
              aria-label={withoutAddresses(option)}
              aria-checked={ticked.includes(option)}
              accessibilityHint={isRequired ? REQUIRED : undefined}
              disabled={readOnly}
              onPress={toggle}
              className="min-h-11 w-12 items-center pt-3 active:bg-pressed">
              <CheckMark checked={ticked.includes(option)} />
            </Pressable>
            <Pressable
              accessible={false}
              tabIndex={-1}
              disabled={readOnly}
              onPress={toggle}
              className="min-h-11 flex-1 justify-center py-3 pr-3.5 active:opacity-60">
              <Markdown source={option} repository={repository} />
              {isRequired && <RequiredMark />}
            </Pressable>
          </View>
        );
      })}
    </Card>
  );
}
