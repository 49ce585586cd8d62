import {textOf} from '../../src/domain/markdown/nodes';
import {parseMarkdown} from '../../src/domain/markdown/parse';

export const GITHUB = 'https://github.com';

export const read = source =>
  parseMarkdown(source, {githubUrl: GITHUB, repository: 'orbit/app'}).blocks;

export const flatten = nodes =>
  nodes.flatMap(node => [node, ...flatten(node.body ?? node.children)]);

export const all = (type, source) =>
  flatten(read(source)).filter(node => node.type === type);

export const shownText = source => read(source).map(textOf).join('\n');
