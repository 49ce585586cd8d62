import {contentDetail} from '../../../src/stores/content/contentDetail';
import {conversation} from '../../../src/stores/conversation/conversation';
import {myWork} from '../../../src/stores/myWork/myWork';
import {memberships} from '../../../src/stores/projectItem/memberships';
import {projectSync} from '../../../src/stores/projectItem/sync/projectSync';
import {entriesOf} from '../../../src/stores/records/entries';
import {reviewSummary} from '../../../src/stores/review/review';
import {reviewStatus} from '../../../src/stores/review/reviewStatus';
import {statusUpdates} from '../../../src/stores/statusUpdate/statusUpdates';

// A screen names what it loads, and words what the app shows and what GitHub has alike.

export const isDraft = content => content.__typename === 'DraftIssue';
export const isPull = content => content.__typename === 'PullRequest';

const contentLine = ({
  id,
  title,
  state = 'draft',
  labels = [],
  assignees,
  parent,
}) =>
  [
    id,
    title,
    state.toLowerCase(),
    labels.map(({name}) => name).sort(),
    assignees.map(({login}) => login).sort(),
    parent?.id,
  ].join(' | ');

export function shownValue(item, {id, options, iterations}) {
  const value = item.fieldValues[id] ?? {};
  return (
    options.find(option => option.id === value.optionId)?.name ??
    iterations.find(iteration => iteration.id === value.iterationId)?.title ??
    value.date ??
    value.number ??
    null
  );
}

export const FIELD_NAMES = [
  'Status',
  'Estimate',
  'Urgency',
  'Start',
  'Target',
  'Firing',
];

const valuesLine = (item, {fields}, valueOf) =>
  [
    item.id,
    ...fields.filter(({name}) => FIELD_NAMES.includes(name)).map(valueOf),
  ].join(' | ');

const shownValues = (item, project) =>
  valuesLine(item, project, field => shownValue(item, field));

const actualValues = (github, item) =>
  valuesLine(item, item.project, ({name}) => github.fieldValue(item, name));

const unarchived = items => items.filter(item => !item.isArchived);

export const projectsScreen = projects => ({
  name: projects.map(({title}) => title).join(' and '),
  projects,
  loads: projects.map(({id}) => [projectSync, id]),
  shown: phone =>
    entriesOf(
      phone.records(),
      projects.map(({id}) => id).filter(id => phone.data(projectSync, id)),
    ).map(
      ({item, content, project}) =>
        `${shownValues(item, project)} | ${content && contentLine(content)}`,
    ),
  actual: github =>
    unarchived(projects.flatMap(({items}) => items)).map(
      item => `${actualValues(github, item)} | ${contentLine(item.content)}`,
    ),
});

const BELONGS = {
  assigned: (issuable, user) =>
    !isPull(issuable) && issuable.assignees.includes(user),
  review_requested: (issuable, user) => issuable.reviewers?.includes(user),
};

export const myWorkScreen = (repository, bucket) => ({
  name: `My Work, ${bucket}`,
  loads: [[myWork, bucket]],
  shown: phone =>
    phone
      .data(myWork, bucket)
      ?.contentIds.map(id => phone.records().contents.get(id))
      .map(content => content && contentLine(content))
      .sort(),
  actual: (github, login) =>
    [...repository.issuables.values()]
      .filter(issuable => issuable.state === 'OPEN')
      .filter(issuable => BELONGS[bucket](issuable, github.user(login)))
      .map(contentLine)
      .sort(),
});

const textLine = ({id, body}) => `${id} | ${body}`;

export const updatesScreen = project => ({
  name: `Status updates of ${project.title}`,
  updatesOf: project,
  loads: [[statusUpdates, project.id]],
  shown: phone =>
    phone
      .data(statusUpdates, project.id)
      ?.updates.map(({id, text}) => textLine({id, ...text}))
      .sort(),
  actual: () => project.statusUpdates.map(textLine).sort(),
});

/** From an issue, GitHub offers no way to another person's own projects. */
const isFindable = (owner, login) => owner === 'kiln' || owner === login;

export const itemScreen = content => ({
  name: `Item ${content.id}`,
  content,
  loads: [
    contentDetail,
    memberships,
    ...(isDraft(content) ? [] : [conversation]),
    ...(isPull(content) ? [reviewSummary, reviewStatus] : []),
  ].map(resource => [resource, content.id]),

  shown(phone) {
    const {contents, items, projects} = phone.records();
    const detail = phone.data(contentDetail, content.id);
    const row = contents.get(content.id);
    const {comments = []} = phone.data(conversation, content.id) ?? {};
    return (
      detail && [
        row && contentLine(row),
        detail.body,
        ...[...items.values()]
          .filter(item => item.contentId === content.id && !item.archived)
          .filter(({projectId}) =>
            isFindable(projects.get(projectId)?.ownerLogin, phone.login),
          )
          .map(item => shownValues(item, projects.get(item.projectId)))
          .sort(),
        ...comments.filter(it => it.kind !== 'line_comment').map(textLine),
        ...comments
          .filter(it => it.kind === 'line_comment')
          .map(textLine)
          .sort(),
      ]
    );
  },

  actual: (github, login) =>
    github.exists(content)
      ? [
          contentLine(content),
          content.body,
          ...unarchived(content.items)
            .filter(({project}) => isFindable(project.owner.login, login))
            .map(item => actualValues(github, item))
            .sort(),
          ...commentsOn(content).map(textLine),
          ...lineCommentsOn(content)
            .filter(it => isPublished(it) || it.author.login === login)
            .map(textLine)
            .sort(),
        ]
      : undefined,
});

export const commentsOn = ({entries = []}) =>
  entries.filter(entry => 'body' in entry && entry.state !== 'PENDING');

export const lineCommentsOn = ({threads = []}) =>
  threads.flatMap(({comments}) => comments);

export const isPublished = ({pullRequestReview}) =>
  pullRequestReview.state !== 'PENDING';
