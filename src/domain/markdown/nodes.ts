import type {LinkTarget} from '../links/linkTarget';

/** Where a body was written, which gives "#12" and relative links a meaning. */
export interface Origin {
  githubUrl: string;
  /** "owner/name". Drafts have none. */
  repository?: string;
}

export interface Link {
  url: string;
  /** Set where the app has a screen for it. */
  target?: LinkTarget;
  /** Set where it leads to a place in the same body. `url` is then only "#…". */
  anchor?: string;
}

/** A box in a task list, described so that it can be found in a newer body. */
export interface Task {
  text: string;
  checked: boolean;
  /** Which of the tasks with this same text it is, and how many there are. */
  occurrence: number;
  occurrences: number;
}

export interface Marks {
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  underlined?: boolean;
  code?: boolean;
  math?: boolean;
  script?: 'sub' | 'sup';
  link?: Link;
}

export type Alignment = 'left' | 'center' | 'right';

export const ALERT_KINDS = [
  'note',
  'tip',
  'important',
  'warning',
  'caution',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** The shape that react-native-markdown-display walks. */
type Node<Type, Child, Facts = unknown> = Facts & {
  type: Type;
  key: string;
  children: Child[];
};

export type Span = Node<'span', never, {content: string; marks: Marks}>;
export type Paragraph = Node<
  'paragraph',
  Span,
  {headingLevel?: number; align?: Alignment; anchors?: string[]}
>;
export type Code = Node<'code', never, {content: string; language: string}>;
export type Picture = Node<
  'picture',
  never,
  {
    /** As written, which is not necessarily an address that may be loaded. */
    source?: Link;
    /** How many images come before it in the body. */
    position: number;
    alt: string;
    width?: number;
    height?: number;
    link?: Link;
  }
>;
export type ListEntry = Node<'entry', Block, {marker: string; task?: Task}>;
/** `share` is its part of the table's width. */
export type Cell = Node<'cell', Block, {share: number; isHeader: boolean}>;
export type TableRow = Node<'row', Cell>;

export interface Details extends Node<'details', never> {
  summary: string;
  startsOpen: boolean;
  /** Not among the children, so that it costs nothing until it is opened. */
  body: Block[];
}

interface Quote extends Node<'quote', Block, {alert?: AlertKind}> {}
interface List extends Node<'list', ListEntry> {}
export interface Table extends Node<'table', TableRow, {width: number}> {}

export type Block =
  | Paragraph
  | Code
  | Details
  | Quote
  | List
  | Table
  | Node<'gallery', Picture, {align?: Alignment}>
  | Node<'divider', never>;

export type MarkdownNode = Block | Span | Picture | ListEntry | Cell | TableRow;

export const textOf = (node: MarkdownNode): string =>
  'content' in node
    ? node.content
    : node.children.map(textOf).join(node.type === 'paragraph' ? '' : '\n');
