import type {Content, Person} from '../../domain/content';
import {defineStep, nothingToSend, type Step, type StepMaker} from '../edit';
import {findChoice, lookUpChoice} from '../repository/choices';
import {
  issueTypeStep,
  milestoneStep,
  stateStep,
  type WantedState,
} from './contentEdits';
import {listChangeSteps, listStep} from './listEdits';

/** An edit of many contents. Each repository has its own labels, milestones and types, so those go by name. */
export type BulkPropertyEdit =
  | {property: 'assignees'; added: Person[]; removed: Person[]}
  | {property: 'labels'; added: string[]; removed: string[]}
  | {property: 'milestone' | 'issueType'; name?: string}
  | {property: 'state'; state: WantedState};

type NamedStep<Names> = StepMaker<{content: Content} & Names, unknown>;

const namedLabelsStep: NamedStep<{
  names: string[];
  isAdding: boolean;
  isReplacement?: boolean;
}> = defineStep({
  target: ({content, isAdding}) => ({
    id: content.id,
    aspect: 'labels',
    isAddition: isAdding,
  }),
  async plan(account, {content, names, isAdding, isReplacement}) {
    // A label that the repository lacks needs no removing.
    const find = isAdding ? findChoice : lookUpChoice;
    const found = await Promise.all(
      names.map(name => find(account, content, 'labels', name)),
    );
    const members = found.filter(label => label !== undefined);
    const step = listStep({
      content,
      list: 'labels',
      members,
      isAdding,
      isReplacement,
    });
    return members.length > 0
      ? step.kind.plan(account, step.data)
      : nothingToSend<unknown>(true);
  },
});

export function propertyRefusal(
  {kind, state}: Content,
  {property}: BulkPropertyEdit,
): string | undefined {
  if (property === 'issueType') {
    return kind === 'issue' ? undefined : 'Only issues have a type.';
  }
  if (property === 'state' && state === 'merged') {
    return 'A merged pull request stays merged.';
  }
  return kind === 'draft' && property !== 'assignees'
    ? `A draft has no ${property}.`
    : undefined;
}

export function propertySteps(
  content: Content,
  edit: BulkPropertyEdit,
): Step[] {
  switch (edit.property) {
    case 'assignees':
      return listChangeSteps(content, 'assignees', edit);
    case 'labels':
      return [
        {content, names: edit.removed, isAdding: false},
        {
          content,
          names: edit.added,
          isAdding: true,
          isReplacement: edit.removed.length > 0,
        },
      ]
        .filter(({names}) => names.length > 0)
        .map(namedLabelsStep);
    case 'milestone':
      return [
        milestoneStep({
          content,
          milestone: edit.name ? {title: edit.name} : undefined,
        }),
      ];
    case 'issueType':
      return [
        issueTypeStep({
          content,
          type: edit.name ? {name: edit.name} : undefined,
        }),
      ];
    case 'state':
      return [stateStep({content, state: edit.state})];
  }
}
