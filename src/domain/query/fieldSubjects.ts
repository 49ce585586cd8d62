import {iterationAt, type Day} from '../calendar';
import {weakMemoize} from '../memo';
import type {FieldValue, ProjectField} from '../project';
import {namedValuesOf} from '../project/fieldValues';
import {fold, plainName} from '../text';
import {exactly, readDay, readNumber, readRange, TAKES_DAYS} from './ranges';
import type {Subject} from './subject';
import type {Value} from './tokens';
import {byName, foldedText, wholeText} from './words';

type ValueTest = (value: FieldValue) => boolean;

function idsNamed(value: Value, named: {id: string; name: string}[]) {
  const matches = byName(value);
  const ids = named
    .filter(({id, name}) => (value.id ? id === value.id : matches(name)))
    .map(({id}) => id);
  return ids.length > 0 ? new Set(ids) : undefined;
}

const STEPS: Record<string, number> = {previous: -1, current: 0, next: 1};

/** Where an iteration is in the list. In a break, today lies between two. */
function placeOf(text: string, field: ProjectField, today: Day) {
  const {iterations} = field;
  const wanted = fold(text);
  const relative = /^@(previous|current|next)([+-]\d+)?$/.exec(wanted);
  if (!relative) {
    const place = iterations.findIndex(({title}) =>
      [fold(title).trim(), plainName(title)].includes(wanted),
    );
    return place < 0 ? undefined : place;
  }

  const [, keyword = '', offset = 0] = relative;
  const steps = (STEPS[keyword] ?? 0) + Number(offset);
  const begun = iterations.filter(({startDate}) => startDate <= today).length;
  const now = begun - (iterationAt(field, 'current', today) ? 1 : 0.5);
  if (steps === 0) {
    return now;
  }
  return (steps > 0 ? Math.floor(now) : Math.ceil(now)) + steps;
}

function iterationIds(value: Value, field: ProjectField, today: Day) {
  const named = namedValuesOf(field);
  const ids = idsNamed(value, named);
  if (ids || value.isLiteral) {
    return ids;
  }
  const covers = readRange(value.text, text =>
    exactly(placeOf(text, field, today)),
  );
  return (
    covers &&
    new Set(named.filter((_, place) => covers(place)).map(({id}) => id))
  );
}

export function valueTest(
  field: ProjectField,
  value: Value,
  today: Day,
): ValueTest | undefined {
  switch (field.type) {
    case 'single_select': {
      const ids = idsNamed(value, field.options);
      return (
        ids && (held => held.type === 'single_select' && ids.has(held.optionId))
      );
    }
    case 'multi_select': {
      const ids = idsNamed(value, field.options);
      return (
        ids &&
        (held =>
          held.type === 'multi_select' &&
          held.optionIds.some(id => ids.has(id)))
      );
    }
    case 'iteration': {
      const ids = iterationIds(value, field, today);
      return (
        ids && (held => held.type === 'iteration' && ids.has(held.iterationId))
      );
    }
    case 'date': {
      const covers = readRange(value.text, it => exactly(readDay(it, today)));
      return covers && (held => held.type === 'date' && covers(held.date));
    }
    case 'number': {
      const covers = readRange(value.text, it => exactly(readNumber(it)));
      return covers && (held => held.type === 'number' && covers(held.number));
    }
    case 'text': {
      const matches = wholeText(value);
      return held => matches(foldedText(held));
    }
  }
}

function guidance({type, options, iterations}: ProjectField) {
  switch (type) {
    case 'iteration':
      return {
        takes: 'an iteration’s title, @current, @next or @previous',
        values: [
          ...['@current', '@next', '@previous'],
          ...iterations.map(({title}) => title).reverse(),
        ],
      };
    case 'date':
      return {
        takes: TAKES_DAYS,
        values: ['@today', '<@today', '>@today', '@today..@today+7'],
      };
    case 'number':
      return {takes: 'a number such as 3, >=2.5 or 1..5', values: []};
    default:
      return {
        takes: 'an option that a project here has, in quotes if it has spaces',
        values: options.map(({name}) => name),
      };
  }
}

export const fieldSubject = weakMemoize((field: ProjectField): Subject => {
  const {takes, values} = guidance(field);
  return {
    takes,
    offer: () => values,
    isSet: ({item}) => item.fieldValues[field.id] !== undefined,
    matching(value, {today}) {
      const accepts = valueTest(field, value, today);
      return (
        accepts &&
        (({item}) => {
          const held = item.fieldValues[field.id];
          return held !== undefined && accepts(held);
        })
      );
    },
  };
});
