import type {ChoicePage, Property} from '../../../domain/content/detail';
import {sortedByName} from '../../../domain/text';
import {toAssignee} from '../content/content';
import type {Answer} from '../transport/answer';
import {nextCursor, nodesOf, type Page} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  AssigneeChoicesDocument,
  IssueTypeChoicesDocument,
  LabelChoicesDocument,
  MilestoneChoicesDocument,
} from './generated/choices';

export interface ChoiceRequest {
  property: Property;
  repositoryId: string;
  query?: string;
  after?: string;
}

function pageOf<Choice>({
  data,
}: Answer<{node: {__typename: string; choices?: Page<Choice> | null} | null}>) {
  const page = data.node?.choices;
  return {choices: nodesOf(page), next: page ? nextCursor(page) : undefined};
}

export async function fetchChoices(
  github: Reader,
  {property, repositoryId: id, query, after}: ChoiceRequest,
): Promise<ChoicePage> {
  const search = {id, query, after};
  switch (property) {
    case 'assignees': {
      const page = pageOf(await github.query(AssigneeChoicesDocument, search));
      return {...page, choices: page.choices.map(toAssignee)};
    }
    case 'labels':
      return pageOf(await github.query(LabelChoicesDocument, search));
    case 'milestone': {
      const page = pageOf(await github.query(MilestoneChoicesDocument, search));
      const openFirst = sortedByName(
        page.choices,
        ({closed, title}) => `${Number(closed)} ${title}`,
      );
      return {...page, choices: openFirst};
    }
    case 'issueType': {
      const page = pageOf(
        await github.query(IssueTypeChoicesDocument, {id, after}),
      );
      return {...page, choices: page.choices.filter(type => type.isEnabled)};
    }
  }
}
