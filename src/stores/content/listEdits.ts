import {
  updateContent,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import {sendListChange} from '../../api/github/content/properties';
import type {Content, Label, Person} from '../../domain/content';
import {MAX_ASSIGNEES} from '../../domain/content/detail';
import {Failure} from '../../domain/failure';
import {except} from '../../domain/lists';
import type {Outcome} from '../../domain/outcome';
import {
  askedContent,
  defineStep,
  pendingStepsOf,
  runIntent,
  toOutcome,
  type Step,
  type StepMaker,
} from '../edit';
import {placeInMyWork} from '../myWork/corrections';
import type {Account} from '../scope';
import {
  confirmedContentOf,
  planContentEdit,
  refreshContent,
} from './planContentEdit';

export type ListName = 'assignees' | 'labels';
type Member = Person | Label;

interface ListEdit {
  content: Content;
  list: ListName;
  members: readonly Member[];
  isAdding: boolean;
  /** What the list is to become, with this step and those that go with it. */
  wanted?: readonly Member[];
  /** The members are added in place of others. */
  isReplacement?: boolean;
  /** For Undo of a replacement: GitHub must still have one of the members. */
  onlyIfPresent?: boolean;
}

const idsOf = (members: readonly Member[]) => members.map(({id}) => id);

const edited = (content: Content, {list, members, isAdding}: ListEdit) => [
  ...except<Member>(content[list], members),
  ...(isAdding ? members : []),
];

/** Those whom the edit would really add to the content, or remove. */
function changedBy({list, members, isAdding}: ListEdit, content: Content) {
  const absent = except(members, content[list]);
  return isAdding ? absent : except(members, absent);
}

function checkAssignees({kind}: Content, wanted: readonly Member[]): void {
  if (wanted.length > MAX_ASSIGNEES) {
    throw new Failure(
      'rejected',
      `GitHub allows at most ${MAX_ASSIGNEES} assignees.`,
    );
  }
  if (kind === 'draft' && wanted.some(one => 'isBot' in one && one.isBot)) {
    throw new Failure(
      'rejected',
      'A bot can’t take a draft. Convert it to an issue first.',
    );
  }
}

/** The Undo steps that were sent. A retry must not take their effect for someone else's change. */
const sentUndos = new WeakSet<ListEdit>();

/** Adds or removes assignees or labels, so that what others added or removed meanwhile stands. */
export const listStep: StepMaker<ListEdit, ContentSnapshot> = defineStep({
  target: ({content, list, isAdding}) => ({
    id: content.id,
    aspect: list,
    isAddition: isAdding,
  }),

  expected: ({list, members, isAdding}) => ({
    of: 'property',
    name: list,
    values: idsOf(members),
    areAbsent: !isAdding,
  }),

  expectContent: (content, edit) => ({
    ...content,
    [edit.list]: edited(content, edit),
  }),

  async plan(account, edit) {
    const {content, list, members, isAdding, wanted = []} = edit;
    if (list === 'assignees') {
      checkAssignees(content, wanted);
    }
    // A draft takes only a whole list, which is therefore read just before.
    const isDraft = content.kind === 'draft';
    const current =
      isDraft || edit.onlyIfPresent
        ? (await refreshContent(account, content)).content
        : confirmedContentOf(account, content);
    const changed = changedBy(edit, current);
    if (edit.onlyIfPresent && !sentUndos.has(edit)) {
      if (changed.length === 0) {
        throw new Failure('changedSince');
      }
      sentUndos.add(edit);
    }
    return planContentEdit(account, content, {
      send: github =>
        isDraft
          ? updateContent(github, content, {
              assigneeIds: idsOf(edited(current, edit)),
            })
          : sendListChange(github, content, {
              list,
              isAdding,
              ids: idsOf(members),
            }),
      isApplied: found => changedBy(edit, found).length === 0,
      onStored:
        list === 'assignees'
          ? snapshot => placeInMyWork(account, snapshot)
          : undefined,
      inverse:
        changed.length > 0
          ? listStep({
              content,
              list,
              members: changed,
              isAdding: !isAdding,
              onlyIfPresent: edit.isReplacement,
            })
          : undefined,
    });
  },
});

/** Sends each addition and removal even where the content shows it already, since GitHub may differ. */
export function listChangeSteps(
  content: Content,
  list: ListName,
  {added, removed}: Record<'added' | 'removed', readonly Member[]>,
): Step[] {
  const kept = except<Member>(content[list], [...added, ...removed]);
  const edit = {content, list, wanted: [...kept, ...added]};
  // Removals go first, to make room below the limit.
  return [
    {...edit, isAdding: false, members: removed},
    {
      ...edit,
      isAdding: true,
      members: added,
      isReplacement: removed.length > 0,
    },
  ]
    .filter(({members}) => members.length > 0)
    .map(listStep);
}

/** Goes from the list that the person saw to the one that they want. */
const setList =
  <List extends ListName>(list: List) =>
  async (
    account: Account,
    seen: Content,
    wanted: Content[List],
  ): Promise<Outcome> => {
    const asked = askedContent(pendingStepsOf(account), seen);
    const steps = listChangeSteps(asked, list, {
      added: except<Member>(wanted, asked[list]),
      removed: except<Member>(asked[list], wanted),
    });
    return toOutcome(await runIntent(account, {steps}));
  };

export const setAssignees = setList('assignees');
export const setLabels = setList('labels');
