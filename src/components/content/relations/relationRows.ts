import type {Content} from '../../../domain/content';
import type {Relation, Relations} from '../../../domain/content/detail';

export type RelationRow = {key: string} & (
  | {
      type: 'relationLabel';
      title: string;
      progress?: Content['subIssues'];
      /** How many rows to hold a place for. */
      outlines?: number;
    }
  | {
      type: 'related';
      relation: Relation;
      content: Content;
      /** Of the whole list, in order. */
      ids: string[];
      first: boolean;
      last: boolean;
    }
  /** Ends the sub-issues' card: titles on their way to GitHub, and the button for more. */
  | {type: 'newSubIssues'; first: boolean; keptTitles: number}
  | {type: 'relationButtons'; hasSubIssues: boolean}
);

/** What a row already says, for as long as GitHub's lists haven't come. */
export const relationsOnRow = ({
  parent,
  linkedPullRequests = [],
}: Content): Relations => ({
  linked: linkedPullRequests.map(({id}) => id),
  parent: parent ? [parent.id] : [],
});

const titlesFor = ({kind}: Content): [Relation, string][] => [
  ['linked', kind === 'issue' ? 'Linked pull requests' : 'Linked issues'],
  ['parent', 'Parent'],
  ['subIssues', 'Sub-issues'],
  ['blockedBy', 'Blocked by'],
  ['blocking', 'Blocking'],
];

/** A screenful. */
const MAX_OUTLINES = 15;

interface RowOptions {
  isEditable: boolean;
  keptTitles: number;
  mayMove: boolean;
}

export function relationRows(
  subject: Content,
  relations: Relations,
  known: readonly Content[],
  {isEditable, keptTitles, mayMove}: RowOptions,
): RelationRow[] {
  const byId = new Map(known.map(content => [content.id, content]));
  const rows = titlesFor(subject).flatMap(
    ([relation, title]): RelationRow[] => {
      const ids = relations[relation] ?? [];
      const contents = ids.flatMap(id => byId.get(id) ?? []);
      const isSubIssues = relation === 'subIssues';
      const progress = isSubIssues ? subject.subIssues : undefined;
      if (mayMove) {
        const onRow =
          relation === 'blockedBy' ? subject.blockedBy : progress?.total;
        const outlines = Math.min(ids.length || (onRow ?? 0), MAX_OUTLINES);
        return outlines > 0
          ? [{key: relation, type: 'relationLabel', title, progress, outlines}]
          : [];
      }
      const isEmpty = contents.length === 0;
      if (isEmpty && !progress && !(isSubIssues && keptTitles > 0)) {
        return [];
      }
      const ending: RelationRow[] =
        isSubIssues && (isEditable || keptTitles > 0)
          ? [
              {
                key: 'newSubIssues',
                type: 'newSubIssues',
                first: isEmpty,
                keptTitles,
              },
            ]
          : [];
      return [
        {key: relation, type: 'relationLabel', title, progress},
        ...contents.map((content, index) => ({
          key: `${relation} ${content.id}`,
          type: 'related' as const,
          relation,
          content,
          ids,
          first: index === 0,
          last: index === contents.length + ending.length - 1,
        })),
        ...ending,
      ];
    },
  );
  const hasSubIssues = rows.some(({key}) => key === 'subIssues');
  return isEditable && !mayMove
    ? [...rows, {key: 'relationButtons', type: 'relationButtons', hasSubIssues}]
    : rows;
}
