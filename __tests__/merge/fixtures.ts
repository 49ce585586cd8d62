import {availableMode, blockersOf} from '../../src/domain/merge/blockers';
import {mergePullRequest} from '../../src/stores/merge/merging';
import {loaderOf} from '../../src/stores/resource';
import {reviewSummary} from '../../src/stores/review/review';
import {toastsOf} from '../../src/stores/toastStore';
import {setStage} from '../faults/simulation/stage';
import {finish} from '../faults/simulation/time';

/** A pull request of mira's, open on a phone on virtual time, 700 ms from GitHub. */
export async function openPull({seed, state, settings, host} = {}) {
  const {github, phone, network, repository} = await setStage(host);
  Object.assign(repository, settings);
  const pull = github.earlier(3_600_000, () =>
    github.addPullRequest(repository, {
      title: 'Trim the wick',
      checks: {unit: 'SUCCESS'},
      ...seed,
    }),
  );
  Object.assign(pull, state);
  network.fateOf = () => ({upMs: 350, downMs: 350});

  const load = (resource, key) =>
    finish(loaderOf(phone.account, resource, key).load('pull'));
  const refresh = () => load(reviewSummary, pull.id);
  await refresh();

  const summary = () =>
    loaderOf(phone.account, reviewSummary, pull.id).state().data;
  const content = () => phone.records().contents.get(pull.id);
  const facts = () => ({...summary(), content: content()});

  return {
    github,
    phone,
    repository,
    pull,
    load,
    refresh,
    summary,
    content,
    facts,
    blockers: () => blockersOf(facts()).map(({text}) => text),
    mode: () => availableMode(facts()),
    toasts: () => toastsOf(phone.app).toasts.map(({message}) => message),
    run: (action, ...args) => finish(action(phone.account, ...args)),
    merge: request =>
      finish(
        mergePullRequest(phone.account, pull.id, {
          mode: 'now',
          method: 'squash',
          commit: summary().merge.headCommit,
          baseBranch: 'main',
          ...request,
        }),
      ),
  };
}
