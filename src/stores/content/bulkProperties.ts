import type {ContentSnapshot} from '../../api/github/content/detail';
import type {Content, Person} from '../../domain/content';
import {except} from '../../domain/lists';
import {nameKey} from '../../domain/text';
import {defineStep, type Step, type StepMaker} from '../edit';
import {findChoice} from '../repository/choices';
import {
  issueTypeStep,
  milestoneStep,
  stateStep,
  type WantedState,
} from './contentEdits';
import {listStep, listSteps} from './listEdits';

/** An edit of many contents. Each repository has its own labels, milestones and types, so those go by name. */
export type BulkPropertyEdit =
  | {property: 'assignees'; added: Person[]; removed: Person[]}
  | {property: 'labels'; added: string[]; removed: string[]}
  | {property: 'milestone' | 'issueType'; name?: string}
  | {property: 'state'; state: WantedState};

type NamedStep<Names> = StepMaker<{content: Content} & Names, ContentSnapshot>;

const namedLabelsStep: NamedStep<{names: string[]}> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'labels'}),
  async plan(account, {content, names}) {
    const members = await Promise.all(
      names.map(name => findChoice(account, content, 'labels', name)),
    );
    const step = listStep({content, list: 'labels', members, isAdding: true});
    return step.kind.plan(account, step.data);
  },
});

const namedMilestoneStep: NamedStep<{name: string}> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'milestone'}),
  async plan(account, {content, name}) {
    const milestone = await findChoice(account, content, 'milestone', name);
    const step = milestoneStep({content, milestone});
    return step.kind.plan(account, step.data);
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
    case 'assignees': {
      // An addition is sent even where it shows already, since GitHub may differ.
      const assignees = except(content.assignees, edit.added);
      const wanted = [...except(assignees, edit.removed), ...edit.added];
      return listSteps({...content, assignees}, 'assignees', wanted);
    }
    case 'labels': {
      const removed = edit.removed.map(nameKey);
      const kept = content.labels.filter(
        ({name}) => !removed.includes(nameKey(name)),
      );
      const steps = listSteps(content, 'labels', kept);
      return edit.added.length > 0
        ? [...steps, namedLabelsStep({content, names: edit.added})]
        : steps;
    }
    case 'milestone':
      return [
        edit.name
          ? namedMilestoneStep({content, name: edit.name})
          : milestoneStep({content}),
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
