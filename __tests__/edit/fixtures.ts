import {groupEntries} from '../../src/domain/projectView/grouping';
import {pendingStepsOf} from '../../src/stores/edit';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {askedView} from '../../src/stores/projectView/askedView';
import {loaderOf} from '../../src/stores/resource';
import {toastsOf} from '../../src/stores/toastStore';
import {setStage} from '../faults/simulation/stage';
import {finish} from '../faults/simulation/time';
import {addShed} from '../support/shed';
import {isWrite} from '../support/requests';

export const HINGE = 'Oil the hinge';

/** The shed's five drafts and three issues, open on a phone on virtual time, 700 ms from GitHub. */
export async function openShed(settings) {
  const stage = await setStage();
  const {github, phone, network, repository} = stage;
  const shed = github.earlier(3_600_000, () => {
    const made = addShed(github, {
      owner: 'kiln',
      fields: [
        {name: 'Phase', type: 'SINGLE_SELECT', options: ['Plan', 'Build']},
        {name: 'Tools', type: 'MULTI_SELECT', options: ['Saw', 'Rake', 'Hoe']},
      ],
    });
    for (const login of ['mira', 'ravi', 'jonas']) {
      const seed = {title: `Ask ${login}`, assignees: [login]};
      github.addItem(made.project, github.addIssue(repository, seed));
    }
    return made;
  });
  const {id} = shed.project;
  Object.assign(github.settings, settings);
  network.fateOf = () => ({upMs: 350, downMs: 350});

  const load = reason =>
    finish(loaderOf(phone.account, projectSync, id).load(reason));
  function open() {
    phone.show({projects: [shed.project], loads: [[projectSync, id]]});
    return load('open');
  }
  await open();

  const project = () => phone.records().projects.get(id);
  const field = name => project().fields.find(it => it.name === name);
  const entry = title =>
    phone.entries().find(({content}) => content.title === title);
  const toasts = () => toastsOf(phone.app).toasts;

  function view(by = 'status') {
    const entries = phone.entries();
    const projects = [project()];
    const groups = groupEntries(entries, projects, {by});
    return {
      entries,
      matches: entries,
      projects,
      groups,
      grouping: {by},
      sort: [],
    };
  }
  const group = (name, by) => view(by).groups.find(it => it.title === name);

  return {
    ...stage,
    shed,
    open,
    field,
    entry,
    group,
    refresh: () => load('pull'),
    askedView: () => askedView(pendingStepsOf(phone.account), view()),
    titles: () => phone.entries().map(({content}) => content.title),
    move: (title, name, by) =>
      moveEntry(phone.account, entry(title), {group: group(name, by)}),
    choice(name, ...names) {
      const {type, options} = field(name);
      const ids = options
        .filter(it => names.includes(it.name))
        .map(it => it.id);
      return type === 'multi_select'
        ? {type, optionIds: ids}
        : {type, optionId: ids[0]};
    },
    toasts: () =>
      toasts().map(({message, detail}) =>
        detail ? `${message} | ${detail}` : message,
      ),
    /** Holds on to Undo, so that a test may take longer than the toast stays. */
    takeUndo() {
      const {id: toastId, action} = toasts().findLast(it => it.action);
      toastsOf(phone.app).dismiss(toastId);
      return () => finish(action.run());
    },
    /** GitHub gets the next write, and the connection breaks before its reply. */
    async cutAfterWrite(sending) {
      const reply = github.hold(isWrite);
      await finish(reply.arrived);
      phone.setOnline(false);
      reply.release();
      return finish(sending);
    },
  };
}
