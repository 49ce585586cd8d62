import {lastOfEach} from '../lists';
import {codeBlock, joinBlocks} from '../markdown/writing';
import type {
  Answers,
  ChoiceFormField,
  FormElement,
  FormField,
  TextFormField,
} from '.';

const NO_RESPONSE = '_No response_';

const fieldsIn = (form: FormElement[]) =>
  form.filter(element => element.type !== 'markdown');

const answerTo = (field: FormField, answers: Answers) =>
  answers.find(({key}) => key === field.key)?.value;

export const withAnswer = (
  answers: Answers,
  {key}: FormField,
  value: string | string[],
): Answers => lastOfEach([...answers, {key, value}], answer => answer.key);

export function textAnswer(field: TextFormField, answers: Answers): string {
  const answer = answerTo(field, answers);
  return typeof answer === 'string' ? answer : field.initial;
}

/** In the form's order. */
export function choiceAnswer(
  field: ChoiceFormField,
  answers: Answers,
): string[] {
  const answer = answerTo(field, answers);
  if (Array.isArray(answer)) {
    return field.options.filter(option => answer.includes(option));
  }
  return field.type === 'dropdown' ? field.initial : [];
}

export function answerProblem(
  field: FormField,
  answers: Answers,
): string | undefined {
  if (!('options' in field)) {
    return field.isRequired && !textAnswer(field, answers).trim()
      ? 'An answer is required.'
      : undefined;
  }
  const chosen = choiceAnswer(field, answers);
  if (
    field.type === 'checkboxes' &&
    field.requiredOptions.some(option => !chosen.includes(option))
  ) {
    return 'Tick each required box.';
  }
  return field.isRequired && chosen.length === 0
    ? 'A choice is required.'
    : undefined;
}

/** Names the required fields that still lack an answer. */
export function formProblem(
  form: FormElement[],
  answers: Answers,
): string | undefined {
  const labels = fieldsIn(form)
    .filter(field => answerProblem(field, answers))
    .map(({label}) => label || 'the required boxes');
  return labels.length > 0 ? `Still required: ${labels.join(', ')}` : undefined;
}

function responseTo(field: FormField, answers: Answers): string {
  if (field.type === 'checkboxes') {
    const ticked = choiceAnswer(field, answers);
    return field.options
      .map(option => `- [${ticked.includes(option) ? 'x' : ' '}] ${option}`)
      .join('\n');
  }
  if (field.type === 'dropdown') {
    // GitHub gives a single choice the option "None", and writes that.
    return (
      choiceAnswer(field, answers).join(', ') ||
      (field.isMultiple ? NO_RESPONSE : 'None')
    );
  }
  // The first line keeps its indent, which matters in code.
  const text = textAnswer(field, answers)
    .replace(/\r\n?/g, '\n')
    .trimEnd()
    .replace(/^\s*\n/, '');
  if (field.render) {
    return codeBlock(text, field.render);
  }
  return (field.type === 'input' ? text.trim() : text) || NO_RESPONSE;
}

/** The issue's body, laid out as GitHub does it, since teams' workflows parse that. */
export const formBody = (form: FormElement[], answers: Answers): string =>
  joinBlocks(
    fieldsIn(form).flatMap(field => [
      field.label && `### ${field.label}`,
      responseTo(field, answers),
    ]),
  );
