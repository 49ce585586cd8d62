import * as v from 'valibot';
import {union} from '../lists';
import type {FormElement} from '.';

// The files' syntax as GitHub documents it. Keys that it may add later are ignored.

const word = v.pipe(v.string('must be text'), v.trim(), v.nonEmpty('is empty'));
const text = v.nullish(v.string('must be text'), '');
const flag = (fallback: boolean) =>
  v.nullish(v.boolean('must be true or false'), fallback);
const mapping = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.object(entries, ({input}) =>
    input === undefined ? 'is missing' : 'must have keys and values',
  );
const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.array(item, 'must be a list');

/** A list, or one line with commas. */
const names = v.pipe(
  v.nullish(v.union([v.string(), v.array(text)], 'must be a list'), []),
  v.transform(given =>
    (typeof given === 'string' ? given.split(',') : given)
      .map(name => name.trim())
      .filter(Boolean),
  ),
);

const identity = {
  id: text,
  validations: v.nullish(mapping({required: flag(false)}), {}),
};
const wording = {label: word, description: text};

const ElementSchema = v.variant(
  'type',
  [
    mapping({type: v.literal('markdown'), attributes: mapping({value: text})}),
    mapping({
      ...identity,
      type: v.picklist(['input', 'textarea', 'upload']),
      attributes: mapping({
        ...wording,
        placeholder: text,
        value: text,
        render: text,
      }),
    }),
    mapping({
      ...identity,
      type: v.literal('dropdown'),
      attributes: mapping({
        ...wording,
        options: v.pipe(listOf(word), v.nonEmpty('is empty')),
        multiple: flag(false),
        default: text,
      }),
    }),
    mapping({
      ...identity,
      type: v.literal('checkboxes'),
      attributes: mapping({
        ...wording,
        label: text,
        options: v.pipe(
          listOf(mapping({label: word, required: flag(false)})),
          v.nonEmpty('is empty'),
        ),
      }),
    }),
  ],
  'is not a kind of field',
);

function toElement(element: v.InferOutput<typeof ElementSchema>): FormElement {
  if (element.type === 'markdown') {
    return {type: element.type, text: element.attributes.value};
  }
  const {label, description} = element.attributes;
  const question = {
    key: element.id || label,
    label,
    description,
    isRequired: element.validations.required,
  };
  switch (element.type) {
    case 'dropdown': {
      const {options, multiple, default: index} = element.attributes;
      return {
        ...question,
        type: element.type,
        options: union(options),
        isMultiple: multiple,
        initial: options.filter((_, place) => String(place) === index),
      };
    }
    case 'checkboxes': {
      const boxes = element.attributes.options;
      const options = union(boxes.map(box => box.label));
      return {
        ...question,
        type: element.type,
        key: question.key || options.join(),
        options,
        requiredOptions: boxes
          .filter(box => box.required)
          .map(box => box.label),
      };
    }
    default: {
      const {placeholder, value, render} = element.attributes;
      return {
        ...question,
        type: element.type,
        placeholder,
        initial: value,
        render: render || undefined,
      };
    }
  }
}

const keysIn = (form: FormElement[]) =>
  form.flatMap(element => ('key' in element ? element.key : []));

const heading = {
  name: word,
  title: text,
  labels: names,
  assignees: names,
  type: text,
};

export const FormFileSchema = mapping({
  ...heading,
  description: text,
  projects: names,
  body: v.pipe(
    listOf(v.pipe(ElementSchema, v.transform(toElement))),
    v.check(form => keysIn(form).length > 0, 'has no field'),
    v.check(
      form => union(keysIn(form)).length === keysIn(form).length,
      'has two fields with one id or label',
    ),
  ),
});

export const FrontMatterSchema = mapping({...heading, about: text});

export const ConfigFileSchema = mapping({
  blank_issues_enabled: flag(true),
  contact_links: v.nullish(
    listOf(mapping({name: word, about: text, url: word})),
    [],
  ),
});
