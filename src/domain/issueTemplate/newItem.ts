import {bodyProblem} from '../content/itemText';
import type {NewItem} from '../content/unsaved';
import {joinBlocks} from '../markdown/writing';
import type {Answers, IssueTemplate} from '.';
import {formBody, formProblem} from './answers';

/** A blank issue has no file. */
const keyOf = (template?: IssueTemplate) => template?.filename ?? '';

export const answersOf = ({editor}: NewItem): Answers =>
  editor?.answers?.[keyOf(editor.template)] ?? [];

/** What the item's template still asks for. */
export function templateProblem(item: NewItem): string | undefined {
  const {title, body} = item.editor?.template ?? {};
  const inForm = Array.isArray(body)
    ? (formProblem(body, answersOf(item)) ?? bodyProblem(item.body))
    : undefined;
  // A title that ends like "[Bug]" or "Bug:" is only a start.
  const isOnlyPrefix =
    item.title.trim() === title?.trim() && /[\]:]$/.test(title.trim());
  return inForm ?? (isOnlyPrefix ? 'Finish the title.' : undefined);
}

function bodyUnder(template: IssueTemplate | undefined, {editor}: NewItem) {
  const key = keyOf(template);
  const {body = ''} = template ?? {};
  return typeof body === 'string'
    ? editor?.bodies?.[key] || body
    : formBody(body, editor?.answers?.[key] ?? []);
}

export function withAnswers(item: NewItem, answers: Answers): NewItem {
  const {editor = {}} = item;
  const answered = {
    ...item,
    editor: {
      ...editor,
      answers: {...editor.answers, [keyOf(editor.template)]: answers},
    },
  };
  return {...answered, body: bodyUnder(editor.template, answered)};
}

/** The body, unless it is as its template began it. */
function typedBody(item: NewItem): string {
  const pristine = bodyUnder(item.editor?.template, {...item, editor: {}});
  return item.body === pristine ? '' : item.body;
}

/** Each template keeps what was typed under it. The title changes only its prefix. */
export function withTemplate(item: NewItem, template?: IssueTemplate): NewItem {
  const {title, editor = {}} = item;
  const formerPrefix = editor.template?.title.trim() ?? '';
  const ownTitle = title.startsWith(formerPrefix)
    ? title.slice(formerPrefix.length).trimStart()
    : title;
  const prefix = template?.title ?? '';
  const switched = {
    ...item,
    title: ownTitle ? `${prefix.trim()} ${ownTitle}`.trimStart() : prefix,
    editor: {
      ...editor,
      template,
      bodies: {...editor.bodies, [keyOf(editor.template)]: typedBody(item)},
    },
  };
  const body = bodyUnder(template, switched);
  delete switched.editor.bodies[keyOf(template)];
  return {...switched, body};
}

/** For a change of repository, where the template is out of reach: its text joins the description. */
export function withoutTemplate(item: NewItem): NewItem {
  if (!item.editor?.template) {
    return item;
  }
  const blank = withTemplate(item, undefined);
  return {...blank, body: joinBlocks([blank.body, typedBody(item)])};
}
