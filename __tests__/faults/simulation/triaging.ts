import {
  closeContent,
  reopenContent,
  setIssueType,
  setMilestone,
} from '../../../src/stores/content/contentEdits';
import {setAssignees, setLabels} from '../../../src/stores/content/listEdits';
import {askedContent, pendingStepsOf} from '../../../src/stores/edit';
import {askFor, setWishes} from './asking';
import {personNamed} from './editing';
import {LOGINS} from './stage';

export const contentInView = ({phone}) =>
  phone.records().contents.get(phone.screen.content.id);

const namesOf = members => members.map(({login, name}) => login ?? name);

function setList(run, list, save, choices) {
  const {account} = run.phone;
  // As the picker opens.
  const seen = askedContent(pendingStepsOf(account), contentInView(run));
  const wanted = choices.filter(() => run.roll(2));
  return askFor(
    run,
    setWishes(run, seen.id, list, namesOf(seen[list]), namesOf(wanted)),
    () => save(account, seen, wanted),
    {writesWhole: seen.kind === 'draft'},
  );
}

function setProperty(run, aspect, value, save, choice) {
  const content = contentInView(run);
  return (
    (aspect === 'issueType'
      ? content.kind === 'issue'
      : content.kind !== 'draft') &&
    askFor(
      run,
      [[run.model.ledger.cell(content.id, aspect), value ?? null]],
      () => save(run.phone.account, content, choice),
    )
  );
}

/** On Item Detail. */
export const triaging = {
  setLabels: run =>
    contentInView(run).kind === 'draft' ||
    setList(
      run,
      'labels',
      setLabels,
      run.repository.labels.map(({id, name, color}) => ({id, name, color})),
    ),

  setAssignees: run =>
    setList(
      run,
      'assignees',
      setAssignees,
      LOGINS.map(login => personNamed(run, login)),
    ),

  setMilestone(run) {
    const {id, title} = run.pick([...run.repository.milestones, {}]);
    return setProperty(
      run,
      'milestone',
      title,
      setMilestone,
      id && {id, title},
    );
  },

  setIssueType(run) {
    const {id, name} = run.pick([...run.repository.owner.issueTypes, {}]);
    return setProperty(run, 'issueType', name, setIssueType, id && {id, name});
  },

  closeOrReopen: run =>
    contentInView(run).state === 'open'
      ? setProperty(run, 'closed', true, closeContent)
      : setProperty(run, 'closed', null, reopenContent),
};
