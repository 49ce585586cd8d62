import type {Content} from '../../../domain/content';
import type {Relation, Relations} from '../../../domain/content/detail';

export type RelationRow = {key: string} & (
  | {type: 'relationLabel'; title: string; progress?: Content['subIssues']}
  | {type: 'related'; content: Content; first: boolean; last: boolean}
);

type Section = 'heading' | 'description' | 'review' | 'properties';

export interface SectionRow {
  key: Section;
  type: Section;
}

export const sectionRows = (...sections: Section[]): SectionRow[] =>
  sections.map(type => ({key: type, type}));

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

export function relationRows(
  subject: Content,
  relations: Relations,
  known: readonly Content[],
): RelationRow[] {
  const byId = new Map(known.map(content => [content.id, content]));
  return titlesFor(subject).flatMap(([relation, title]): RelationRow[] => {
    const contents = (relations[relation] ?? []).flatMap(
      id => byId.get(id) ?? [],
    );
    const progress = relation === 'subIssues' ? subject.subIssues : undefined;
    if (contents.length === 0 && !progress) {
      return [];
    }
    return [
      {key: relation, type: 'relationLabel', title, progress},
      ...contents.map((content, index) => ({
        key: `${relation} ${content.id}`,
        type: 'related' as const,
        content,
        first: index === 0,
        last: index === contents.length - 1,
      })),
    ];
  });
}
