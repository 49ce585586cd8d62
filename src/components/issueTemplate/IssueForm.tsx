import {View} from 'react-native';
import type {Answers, FormElement, FormField} from '../../domain/issueTemplate';
import {answerProblem, withAnswer} from '../../domain/issueTemplate/answers';
import {Text} from '../common';
import {Markdown} from '../markdown';
import {
  Checkboxes,
  Dropdown,
  RequiredMark,
  TextAnswer,
  type ControlProps,
} from './controls';

function Question({field, ...given}: ControlProps<FormField>) {
  const {answers, repository} = given;
  const isTouched = answers.some(({key}) => key === field.key);
  const control = {
    ...given,
    error: isTouched ? answerProblem(field, answers) : undefined,
  };
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text font="semibold" className="shrink">
          {field.label}
        </Text>
        {field.isRequired && <RequiredMark />}
      </View>
      {field.description ? (
        <Markdown source={field.description} repository={repository} />
      ) : null}
      {field.type === 'dropdown' && <Dropdown field={field} {...control} />}
      {field.type === 'checkboxes' && <Checkboxes field={field} {...control} />}
      {'options' in field ? (
        control.error !== undefined && (
          <Text role="alert" size="caption" tone="bad">
            {control.error}
          </Text>
        )
      ) : (
        <TextAnswer field={field} {...control} />
      )}
    </View>
  );
}

interface IssueFormProps {
  form: FormElement[];
  answers: Answers;
  /** "owner/name" */
  repository?: string;
  readOnly: boolean;
  onChange(answers: Answers): void;
}

export function IssueForm({form, onChange, ...shared}: IssueFormProps) {
  return (
    <View className="gap-5">
      {form.map((element, index) =>
        element.type === 'markdown' ? (
          <Markdown
            key={index}
            source={element.text}
            repository={shared.repository}
          />
        ) : (
          <Question
            key={index}
            field={element}
            {...shared}
            onAnswer={value =>
              onChange(withAnswer(shared.answers, element, value))
            }
          />
        ),
      )}
    </View>
  );
}
