import type {FilingRules} from '../../../domain/issueTemplate';
import {
  folderOf,
  readFile,
  type TemplateFile,
} from '../../../domain/issueTemplate/readFolder';
import {ownerAndName} from '../../../domain/repository';
import {sleep} from '../../sleep';
import {hasTriageRole} from '../repository/roles';
import {required} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {
  FilingRulesDocument,
  type TemplateFolderFragment,
} from './generated/templates';

function filesIn({folder}: TemplateFolderFragment): TemplateFile[] {
  const entries = folder?.__typename === 'Tree' ? folder.entries : undefined;
  return (entries ?? []).flatMap(({name, object}) =>
    object?.__typename === 'Blob'
      ? {
          filename: name,
          text: object.isTruncated ? undefined : (object.text ?? undefined),
        }
      : [],
  );
}

export async function fetchFilingRules(
  github: Reader,
  nameWithOwner: string,
): Promise<FilingRules> {
  const answer = await github.query(
    FilingRulesDocument,
    ownerAndName(nameWithOwner),
  );
  const repository = required(answer.data.repository, answer);
  const {defaults} = answer.data;
  const own = filesIn(repository);
  // One file of its own hides all of the owner's, and a private `.github` shares none.
  const inherits =
    own.length === 0 && defaults && defaults.visibility !== 'PRIVATE';
  const parts = [];
  for (const file of inherits ? filesIn(defaults) : own) {
    parts.push(readFile(file));
    // Parsing is slow, so it yields between files: a title is being typed meanwhile.
    await sleep(0);
  }
  return {
    ...folderOf(parts),
    canTriage: hasTriageRole(repository),
    takesIssueType: repository.isInOrganization,
  };
}
