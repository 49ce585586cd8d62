import {load} from 'js-yaml';
import {sameName} from './find';
import type {Issue} from './model';
import {collaborators} from './roles';
import type {World} from './world';

type FrontMatter = Partial<Record<'name' | 'labels' | 'assignees', unknown>>;

const isIn = (list: unknown, name: string) =>
  String(list ?? '')
    .split(',')
    .some(listed => sameName(listed.trim(), name));

/** Gives an issue a Markdown template's labels and assignees, whoever filed it. Forms don't count. */
export function applyTemplate(world: World, issue: Issue, name: string) {
  const {repository} = issue;
  const template = Object.entries(repository.files)
    .filter(([path]) => /^\.github\/ISSUE_TEMPLATE\/.*\.md$/.test(path))
    .map(([, text]) => load(text.split(/^---\s*$/m)[1] ?? '{}') as FrontMatter)
    .find(frontMatter => frontMatter.name === name);
  if (template) {
    issue.labels = repository.labels.filter(label =>
      isIn(template.labels, label.name),
    );
    issue.assignees = collaborators(world, repository).filter(({login}) =>
      isIn(template.assignees, login),
    );
  }
}
