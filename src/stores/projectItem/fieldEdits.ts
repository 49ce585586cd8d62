import {
  updateFieldValue,
  updateIssueFieldValue,
} from '../../api/github/projectItem/itemChanges';
import {fetchMemberships} from '../../api/github/projectItem/memberships';
import {Failure, toFailure} from '../../domain/failure';
import {withFieldValue, type FieldValue} from '../../domain/project';
import {statusFieldOf} from '../../domain/project/fields';
import {isSameValue} from '../../domain/project/fieldValues';
import {
  dependsOnCurrent,
  valueToWrite,
  whatIsGone,
  type FieldChange,
  type ValueChange,
} from '../../domain/projectItem/itemChange';
import {defineStep, runStep, type StepMaker} from '../edit';
import {projectFields} from '../project/projectFields';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {confirmedItemOf, itemTarget, knownItemsOfContent} from './heldItems';
import {memberships} from './memberships';
import {fetchItem, rereadAfterWorkflows} from './sync/reread';

type IssueFieldChange = ValueChange & {issueId: string};

/** The issue whose value it is, if the field is an organization's. */
const issueIdOf = ({item, field}: FieldChange) =>
  field.issueFieldId && item.contentId;

async function fetchIssueValue(
  {github}: Account,
  {issueId, field}: IssueFieldChange,
) {
  const {issueValues} = await fetchMemberships(github, issueId);
  return issueValues.find(held => held.field.id === field.issueFieldId)?.value;
}

const heldIssueValue = (account: Account, {issueId, field}: IssueFieldChange) =>
  loaderOf(account, memberships, issueId)
    .state()
    .data?.issueValues.find(held => held.field.id === field.issueFieldId)
    ?.value;

/** The value lives on the issue, so it changes in every project that shows it. */
async function storeIssueValue(
  account: Account,
  {issueId, field: {issueFieldId}, value}: IssueFieldChange,
) {
  const {projects, amendItem} = recordsOf(account);
  for (const item of await knownItemsOfContent(account, issueId)) {
    projects
      .get(item.projectId)
      ?.fields.filter(field => field.issueFieldId === issueFieldId)
      .forEach(({id}) =>
        amendItem(item, held => withFieldValue(held, id, value)),
      );
  }
  await loaderOf(account, memberships, issueId).update(known => ({
    ...known,
    issueValues: known.issueValues.map(held =>
      held.field.id === issueFieldId ? {...held, value} : held,
    ),
  }));
}

export async function storeFieldValue(
  account: Account,
  change: FieldChange,
): Promise<void> {
  const {item, field, value} = change;
  const issueId = issueIdOf(change);
  recordsOf(account).amendItem(item, held =>
    withFieldValue(held, field.id, value),
  );
  if (issueId) {
    await storeIssueValue(account, {...change, issueId});
  }
}

/** An item can omit an issue field's value, so that is read from the issue. */
export async function fetchFieldValue(
  account: Account,
  change: FieldChange,
): Promise<FieldValue | undefined> {
  const issueId = issueIdOf(change);
  return issueId
    ? fetchIssueValue(account, {...change, issueId})
    : (await fetchItem(account, change.item)).fieldValues[change.field.id];
}

function heldValue(account: Account, change: FieldChange) {
  const issueId = issueIdOf(change);
  return (
    confirmedItemOf(account, change.item).fieldValues[change.field.id] ??
    (issueId ? heldIssueValue(account, {...change, issueId}) : undefined)
  );
}

/** A refusal usually means that an option or a right is gone, so the fields are read again. */
async function explain(account: Account, change: FieldChange, error: unknown) {
  const failure = toFailure(error);
  if (!['rejected', 'notFound', 'forbidden'].includes(failure.kind)) {
    return failure;
  }
  const {projectId} = change.item;
  await loaderOf(account, projectFields, projectId).load('changed');
  const project = recordsOf(account).projects.get(projectId);
  const loss = project && whatIsGone(change, project);
  return loss ? new Failure('rejected', loss) : failure;
}

/** Sets or clears a field of an item. It is written even if the app already shows that value. */
export const fieldStep: StepMaker<FieldChange, FieldChange> = defineStep({
  target: ({item, field}) => ({
    ...itemTarget(item, field.id),
    sharedValue:
      field.issueFieldId && `${item.contentId} ${field.issueFieldId}`,
  }),

  expectItem: (item, {field, value}) => withFieldValue(item, field.id, value),

  expected({item: {projectId, contentId: issueId}, field, value}) {
    const {id, issueFieldId, name} = field;
    return issueFieldId && issueId
      ? {of: 'issueField', issueId, fieldId: issueFieldId, name, value}
      : {of: 'field', projectId, fieldId: id, name, value};
  },

  isOptimistic(account, {item, field}) {
    const project = recordsOf(account).projects.get(item.projectId);
    return !!project && statusFieldOf(project)?.id === field.id;
  },

  async plan(account, asked) {
    const {item, field} = asked;
    const current = dependsOnCurrent(asked)
      ? await fetchFieldValue(account, asked)
      : heldValue(account, asked);
    const value = valueToWrite(asked, current);
    const change = {item, field, value};
    return {
      async send(github) {
        await updateFieldValue(github, change).catch(async error => {
          throw await explain(account, change, error);
        });
        return change;
      },
      readBack: async () =>
        isSameValue(await fetchFieldValue(account, change), value)
          ? change
          : undefined,
      apply() {
        rereadAfterWorkflows(account, [item]);
        return storeFieldValue(account, change);
      },
      inverse: isSameValue(current, value)
        ? undefined
        : fieldStep({item, field, value: current, onlyIf: {value}}),
    };
  },
});

/** Sets an organization's field that none of the issue's projects shows. */
const issueFieldStep: StepMaker<IssueFieldChange, IssueFieldChange> =
  defineStep({
    target: ({issueId, field}) => ({id: issueId, aspect: field.id}),

    expected: ({issueId, field: {id: fieldId, name}, value}) => ({
      of: 'issueField',
      issueId,
      fieldId,
      name,
      value,
    }),

    async plan(account, asked) {
      const {issueId, field} = asked;
      const current = dependsOnCurrent(asked)
        ? await fetchIssueValue(account, asked)
        : undefined;
      const value = valueToWrite(asked, current);
      const change = {issueId, field, value};
      return {
        send: github =>
          updateIssueFieldValue(github, issueId, field.id, value).then(
            () => change,
          ),
        readBack: async () =>
          isSameValue(await fetchIssueValue(account, change), value)
            ? change
            : undefined,
        apply: () => storeIssueValue(account, change),
      };
    },
  });

export const setItemField = (account: Account, change: FieldChange) =>
  runStep(account, fieldStep(change));

export const setIssueField = (
  account: Account,
  issueId: string,
  change: ValueChange,
) => runStep(account, issueFieldStep({...change, issueId}));
