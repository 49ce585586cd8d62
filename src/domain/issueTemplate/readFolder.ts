import {
  boolCoreTag,
  FAILSAFE_SCHEMA,
  loadAll,
  mergeTag,
  nullCoreTag,
  YAMLException,
} from 'js-yaml';
import * as v from 'valibot';
import type {IssueTemplate, TemplateFolder} from '.';
import {
  ConfigFileSchema,
  FormFileSchema,
  FrontMatterSchema,
} from './fileSchemas';

export interface TemplateFile {
  filename: string;
  /** Missing if the file is binary, or too long for GitHub to give whole. */
  text?: string;
}

/** Without numbers, so that the option 1.10 stays "1.10". */
const SCHEMA = FAILSAFE_SCHEMA.withTags(nullCoreTag, boolCoreTag, mergeTag);
const MAX_ALIASES = 100;

const CONFIG = /^config\.ya?ml$/i;
const FORM = /\.ya?ml$/i;
const MARKDOWN = /\.md$/i;
const FRONT_MATTER = /^\s*---[ \t]*\n([^]*?)\n---[ \t]*(?:\n+|$)/;

function readYaml<Schema extends v.GenericSchema>(
  schema: Schema,
  yaml: string,
) {
  const [document] = loadAll(yaml, {
    schema: SCHEMA,
    json: true,
    maxAliases: MAX_ALIASES,
  });
  return v.parse(schema, document ?? {}, {abortEarly: true});
}

function readForm(text: string) {
  const {description, ...form} = readYaml(FormFileSchema, text);
  return {...form, about: description};
}

function readMarkdown(text: string) {
  const [frontMatter = '', yaml = ''] = FRONT_MATTER.exec(text) ?? [];
  // The empty line stands for the dashes, so that errors give the file's line numbers.
  return {
    ...readYaml(FrontMatterSchema, `\n${yaml}`),
    body: text.slice(frontMatter.length),
  };
}

function readTemplate(filename: string, text: string): IssueTemplate {
  const {type, assignees, ...template} = FORM.test(filename)
    ? readForm(text)
    : readMarkdown(text);
  return {
    ...template,
    filename,
    assignees: assignees.map(login => login.replace(/^@/, '')),
    issueType: type.trim() || undefined,
  };
}

function problemOf(error: unknown): string {
  if (error instanceof YAMLException) {
    return error.mark
      ? `Line ${error.mark.line + 1}: ${error.reason}`
      : error.reason;
  }
  if (v.isValiError(error)) {
    const [issue] = error.issues;
    return `${v.getDotPath(issue) ?? 'The file'} ${issue.message}`;
  }
  throw error;
}

function readConfig(text: string): Partial<TemplateFolder> {
  const config = readYaml(ConfigFileSchema, text);
  return {
    allowsBlank: config.blank_issues_enabled,
    contactLinks: config.contact_links.filter(({url}) =>
      /^https?:\/\//i.test(url),
    ),
  };
}

/** One file's share of its folder. A broken file spoils only itself. */
export function readFile({
  filename,
  text: saved,
}: TemplateFile): Partial<TemplateFolder> {
  const broken = (problem: string) => ({brokenFiles: [{filename, problem}]});
  if (!FORM.test(filename) && !MARKDOWN.test(filename)) {
    return {};
  }
  if (saved === undefined) {
    return broken('It is too long, or not UTF-8 text');
  }
  const text = saved.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  try {
    return CONFIG.test(filename)
      ? readConfig(text)
      : {templates: [readTemplate(filename, text)]};
  } catch (error) {
    return broken(problemOf(error));
  }
}

/** Forms come before Markdown templates, as on GitHub. */
export function folderOf(parts: Partial<TemplateFolder>[]): TemplateFolder {
  const templates = parts.flatMap(part => part.templates ?? []);
  return {
    templates: [FORM, MARKDOWN].flatMap(kind =>
      templates.filter(({filename}) => kind.test(filename)),
    ),
    contactLinks: parts.flatMap(part => part.contactLinks ?? []),
    allowsBlank: parts.every(part => part.allowsBlank !== false),
    brokenFiles: parts.flatMap(part => part.brokenFiles ?? []),
  };
}
