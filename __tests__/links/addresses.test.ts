import {findLink} from '../../src/domain/links/findLink';
import {linkTargetOf} from '../../src/domain/links/linkTarget';

const HOST = 'https://github.com';
const ISSUE = `${HOST}/orbit/app/issues/412`;
const PULL = `${HOST}/orbit/app/pull/412`;
const PROJECT = `${HOST}/orgs/orbit/projects/7`;
const numbered = {repository: 'orbit/app', number: 412};
const item = {kind: 'item', ...numbered};
const project = {kind: 'project', owner: 'orbit', number: 7};

const targetIn = text => linkTargetOf(findLink(text) ?? '', HOST);

test.each([
  ISSUE,
  `  ${ISSUE}/\r\n`,
  `<${ISSUE}>`,
  `“${ISSUE}”`,
  `See [this](${ISSUE}).`,
  `Stall in node.js/upload · Issue #412 · GitHub\n${ISSUE}?notification_referrer_id=NT`,
  'HTTPS://WWW.GitHub.com/orbit/app/issues/412#event-1',
  'github.com/orbit/app/pull/412/checks',
  'laneway://github.com/orbit/app/issues/412',
  `laneway://open?url=${encodeURIComponent(`Look: ${ISSUE}`)}`,
])('%j leads to the issue', text => {
  expect(targetIn(text)).toEqual(item);
});

test.each([
  [`${ISSUE}#issuecomment-9`, {...item, comment: 'issuecomment-9'}],
  [`${PULL}#pullrequestreview-9`, {...item, comment: 'pullrequestreview-9'}],
  [`${PULL}/files#r9`, {...item, comment: 'discussion_r9'}],
  [`${PULL}/files?w=1#diff-abcR3`, {kind: 'files', ...numbered}],
  [`${PULL}/changes`, {kind: 'files', ...numbered}],
  [`${HOST}/users/ravi/projects/7/`, {...project, owner: 'ravi'}],
  [`${PROJECT}/views/2`, {...project, viewNumber: 2}],
  [`${PROJECT}?filterQuery=`, {...project, filterQuery: ''}],
  [
    `${PROJECT}?filterQuery=status%3A%22In+review%22+c%2B%2B`,
    {...project, filterQuery: 'status:"In review" c++'},
  ],
  [
    `${PROJECT}?pane=issue&itemId=5&issue=orbit%7Capp%7C412`,
    {...project, item: numbered},
  ],
  [`${PROJECT}?pane=issue&issue=orbit|app|412`, {...project, item: numbered}],
  [`${PROJECT}?pane=issue&itemId=5`, {...project, item: {databaseId: '5'}}],
])('%s is read in full, also when shared', (url, target) => {
  expect(targetIn(url)).toEqual(target);
  expect(targetIn(`laneway://open?url=${encodeURIComponent(url)}`)).toEqual(
    target,
  );
});

test.each([
  'https://github.example/orbit/app/issues/412',
  'https://github.com.example/orbit/app/issues/412',
  'https://github.com@other.example/orbit/app/issues/412',
  'https://github.com:8443/orbit/app/issues/412',
  `${HOST}/orbit/app/issues/new`,
  `${HOST}/orbit/app/issues/99999999999`,
  `${PROJECT}/settings`,
])('%s has no screen', url => {
  expect(targetIn(url)).toBeUndefined();
});

test.each([
  '',
  'orbit/app#412',
  'release 2.0/2.1',
  'crash in node.js/upload',
  'laneway://',
  'laneway://open?url=%E0%A4%A',
  'laneway://open?url=tel%3A123',
])('%j holds no link', text => {
  expect(findLink(text)).toBeUndefined();
});
