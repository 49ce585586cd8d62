import {readFileSync} from 'node:fs';
import {issueSession} from '../support/session';

/**
 * What 1.0.0 stored while its screens were used against the sample workspace,
 * with the address, ids and tokens of this stand-in in place of that one's.
 */
export function storedByRelease(github) {
  const text = readFileSync('__tests__/storage/released/1.0.0.json', 'utf8');
  const {githubUrl, userId, projectIds} = JSON.parse(text);
  const {grant} = issueSession(github);
  const field = name =>
    github.project('Orbit 2.0').fields.find(it => it.name === name);
  const replacements = [
    ['PVTSSF_kwDO3b928622f84797', field('Priority').id],
    ['PVTF_kwDO4b7af5bd2d1026', field('Estimate').id],
    ['f75ad846', field('Status').options.find(it => it.name === 'Todo').id],
    [githubUrl, github.url],
    [encodeURIComponent(githubUrl), encodeURIComponent(github.url)],
    [userId, github.viewer.id],
    ['ACCESS_TOKEN', grant.accessToken],
    ['REFRESH_TOKEN', grant.refreshToken],
    ...Object.entries(projectIds).map(([title, id]) => [
      id,
      github.project(title).id,
    ]),
  ];
  return JSON.parse(
    replacements.reduce((all, pair) => all.replaceAll(...pair), text),
  );
}
