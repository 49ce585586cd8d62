import type {
  Field,
  Issue,
  IssueField,
  Value,
  WritableKind,
} from '../../world/model';
import {isWritable} from '../../world/fields';
import {toDay} from '../../world/time';
import {storeIssueValue, storeValue} from '../../world/values';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {apiError, unknownId} from '../errors';
import {issueValueNode} from '../resolvers/fieldValues';
import {writableItem, type ItemInput} from './checks';

type Given = Record<string, Value | null | undefined>;
type FieldInput = ItemInput & {fieldId: string};

const MAX_TEXT = 1024;
const MAX_NUMBER = 2 ** 31 - 1;
const MAX_DECIMALS = 8;

const PROJECT_KEYS: Record<WritableKind, string> = {
  TEXT: 'text',
  NUMBER: 'number',
  DATE: 'date',
  SINGLE_SELECT: 'singleSelectOptionId',
  MULTI_SELECT: 'multiSelectOptionIds',
  ITERATION: 'iterationId',
};

const ISSUE_KEYS = {
  ...PROJECT_KEYS,
  TEXT: 'textValue',
  NUMBER: 'numberValue',
  DATE: 'dateValue',
};

function insist(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw apiError('VALIDATION', message);
  }
}

function validValue(
  field: Field | IssueField,
  given: Given,
  key: string,
): Value {
  const value = given[key] ?? null;
  insist(
    Object.values(given).filter(part => part !== null).length === 1,
    'You must provide exactly one value',
  );
  insist(
    value !== null,
    `Did not receive a ${key} value to update a field of type ${field.dataType.toLowerCase()}`,
  );
  if (typeof value === 'number') {
    insist(
      Math.abs(value) <= MAX_NUMBER,
      `Column value must be less than or equal to ${MAX_NUMBER}`,
    );
    insist(
      Number(value.toFixed(MAX_DECIMALS)) === value,
      `Number values cannot exceed ${MAX_DECIMALS} decimal places`,
    );
  } else if (field.dataType === 'TEXT') {
    insist(
      value.length <= MAX_TEXT,
      'Column value must be a valid value for text column',
    );
  } else if (field.dataType === 'DATE') {
    const day = String(value).slice(0, 10);
    insist(
      Date.parse(day) && toDay(Date.parse(day)) === day,
      'Column value must be a valid value for date column',
    );
    return day;
  } else if (field.dataType === 'ITERATION') {
    insist(
      field.iterations.some(({id}) => id === value),
      'The iteration Id does not belong to the field',
    );
  } else {
    const kind = field.dataType === 'MULTI_SELECT' ? 'multi' : 'single';
    insist(
      [value]
        .flat()
        .every(chosen => field.options.some(({id}) => id === chosen)),
      `The ${kind} select option Id does not belong to the field`,
    );
  }
  return value;
}

const orNullIfEmpty = (value: Value) =>
  typeof value !== 'number' && value.length === 0 ? null : value;

function writeValue(call: Call, input: FieldInput, given: Given | null) {
  const item = writableItem(call, input);
  const field = item.project.fields.find(({id}) => id === input.fieldId);
  if (!field) {
    throw unknownId(input.fieldId);
  }
  insist(!item.isArchived, 'The item is archived and cannot be updated');
  insist(
    !field.issueField,
    'Issue field values cannot be updated using this mutation. Use setIssueFieldValue instead.',
  );
  insist(
    isWritable(field.dataType),
    `The field of type ${field.dataType.toLowerCase()} is currently not supported.`,
  );
  storeValue(
    call.world,
    item,
    field,
    given &&
      orNullIfEmpty(validValue(field, given, PROJECT_KEYS[field.dataType])),
    call.viewer,
  );
  return {projectV2Item: item};
}

function issueForFields(call: Call, id: string) {
  const issue = load<Issue>(call, id, 'Issue');
  demand(call, issue.repository, 'TRIAGE');
  return issue;
}

function issueFieldOf({repository: {owner}}: Issue, fieldId: string) {
  const field =
    owner.__typename === 'Organization' &&
    owner.issueFields.find(({id}) => id === fieldId);
  if (!field) {
    throw unknownId(fieldId);
  }
  return field;
}

export const valueMutations: Mutations = {
  updateProjectV2ItemFieldValue: (input: FieldInput & {value: Given}, call) =>
    writeValue(call, input, input.value),

  clearProjectV2ItemFieldValue: (input: FieldInput, call) =>
    writeValue(call, input, null),

  setIssueFieldValue: (
    input: {
      issueId: string;
      issueFields: {fieldId: string; delete?: boolean}[];
    },
    call,
  ) => {
    const issue = issueForFields(call, input.issueId);
    const changes = input.issueFields.map(
      ({fieldId, delete: clears, ...given}) => {
        const field = issueFieldOf(issue, fieldId);
        return {
          field,
          value: clears
            ? null
            : orNullIfEmpty(
                validValue(field, given, ISSUE_KEYS[field.dataType]),
              ),
        };
      },
    );
    changes.forEach(({field, value}) =>
      storeIssueValue(call.world, issue, field, value),
    );
    return {
      issue,
      issueFieldValues: changes.flatMap(
        ({field}) => issueValueNode(issue, field) ?? [],
      ),
    };
  },

  deleteIssueFieldValue: (input: {issueId: string; fieldId: string}, call) => {
    const issue = issueForFields(call, input.issueId);
    storeIssueValue(
      call.world,
      issue,
      issueFieldOf(issue, input.fieldId),
      null,
    );
    return {issue, success: true};
  },
};
