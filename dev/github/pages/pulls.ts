import {Hono} from 'hono';
import {html} from 'hono/html';
import type {Host, HostEnv} from '../host';
import {addReview, reviewDecision} from '../world/conversations';
import * as find from '../world/find';
import {close, reopen} from '../world/issuables';
import {runPendingMerges} from '../world/merging';
import type {PullRequest, Issuable} from '../world/model';
import {addPullRequest, markReady, merge} from '../world/pulls';
import {collaborators} from '../world/roles';
import {shownValue} from '../world/values';
import type {World} from '../world/world';
import {actionButton, page} from './layout';

const SHOWN = 20;

interface Step {
  label: string;
  applies: (pull: PullRequest) => boolean;
  take: (world: World, pull: PullRequest) => unknown;
}

const isReady = ({state, isDraft}: PullRequest) => state === 'OPEN' && !isDraft;

const STEPS: Record<string, Step> = {
  ready: {
    label: 'Ready for review',
    applies: ({state, isDraft}) => state === 'OPEN' && isDraft,
    take: markReady,
  },
  approve: {
    label: 'Approve',
    applies: pull => isReady(pull) && reviewDecision(pull) !== 'APPROVED',
    take(world, pull) {
      addReview(world, pull, {
        by: collaborators(world, pull.repository).findLast(
          user => user !== pull.author,
        ),
      });
      runPendingMerges(world, pull.repository);
    },
  },
  merge: {label: 'Merge', applies: isReady, take: merge},
  close: {label: 'Close', applies: ({state}) => state === 'OPEN', take: close},
  reopen: {
    label: 'Reopen',
    applies: ({state}) => state === 'CLOSED',
    take: reopen,
  },
};

const nameOf = (issuable: Issuable) =>
  `${find.referenceTo(issuable)} ${issuable.title}`;

const statusesOf = ({items}: Issuable) =>
  items.flatMap(item =>
    item.project.fields
      .filter(({name}) => name === 'Status')
      .map(
        field =>
          ` · ${shownValue(item, field) ?? 'No status'} in ${item.project.title}`,
      ),
  );

const stateOf = (pull: PullRequest) =>
  [pull.state, pull.isDraft && 'draft', reviewDecision(pull)?.replace('_', ' ')]
    .filter(Boolean)
    .join(', ')
    .toLowerCase();

const pullCard = (pull: PullRequest) =>
  html`<section aria-label="${find.referenceTo(pull)}">
    <h2>${nameOf(pull)}</h2>
    <p>${stateOf(pull)}${statusesOf(pull)}</p>
    ${pull.closes.map(issue => html`<p>Closes ${nameOf(issue)}${statusesOf(issue)}</p>`)}
    <form method="post" action="/pulls/${pull.id}">
      ${Object.entries(STEPS).map(([action, step]) => step.applies(pull) && actionButton(action, step.label))}
    </form>
  </section>`;

function openingForm(issuables: Issuable[]) {
  const issues = issuables.filter(
    ({__typename, state, items}) =>
      __typename === 'Issue' &&
      state === 'OPEN' &&
      items.some(({project}) => project.owner.__typename === 'User'),
  );
  return html`<section>
    <form method="post">
      <label
        >Issue in a personal project
        <select name="issue" required>
          ${issues.map(issue => html`<option value="${issue.id}">${nameOf(issue)}</option>`)}
        </select>
      </label>
      ${actionButton('open', 'Open pull request')}
      ${actionButton('draft', 'Open as draft')}
    </form>
  </section>`;
}

export const pullPages = ({world}: Host) =>
  new Hono<HostEnv>()
    .get('/', c => c.redirect('/pulls'))
    .get('/pulls', c => {
      const issuables = find.allIssuables(world);
      const pulls = issuables
        .filter(issuable => issuable.__typename === 'PullRequest')
        .sort((a, b) => b.updatedAt - a.updatedAt);
      return c.html(
        page('Pull requests', [
          openingForm(issuables),
          ...pulls.slice(0, SHOWN).map(pullCard),
        ]),
      );
    })
    .post('/pulls', c => {
      const form = c.get('logged').variables;
      const issue = world.nodes.get(String(form.issue));
      if (issue?.__typename !== 'Issue') {
        return c.notFound();
      }
      addPullRequest(world, issue.repository, {
        title: `Resolve: ${issue.title}`,
        body: `Closes #${issue.number}.`,
        closes: [issue],
        isDraft: form.action === 'draft',
      });
      return c.redirect('/pulls', 303);
    })
    .post('/pulls/:id', c => {
      const pull = world.nodes.get(c.req.param('id'));
      const step = STEPS[String(c.get('logged').variables.action)];
      if (pull?.__typename === 'PullRequest' && step?.applies(pull)) {
        step.take(world, pull);
      }
      return c.redirect('/pulls', 303);
    });
