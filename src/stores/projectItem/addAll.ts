import {pauseBetweenWrites} from '../../api/github/transport/batch';
import type {Content} from '../../domain/content';
import type {Failure} from '../../domain/failure';
import type {Account} from '../scope';
import {addToProject} from './addToProject';

export interface AdditionReport {
  added: Content[];
  present: Content[];
  failed: {content: Content; failure: Failure}[];
}

/** Adds them in order, with the pause that GitHub asks for between writes. */
export async function addAllToProject(
  account: Account,
  projectId: string,
  contents: Content[],
  onProgress?: (done: number) => void,
): Promise<AdditionReport> {
  const report: AdditionReport = {added: [], present: [], failed: []};
  for (const [index, content] of contents.entries()) {
    onProgress?.(index);
    if (index > 0) {
      await pauseBetweenWrites(account.signal);
    }
    const outcome = await addToProject(account, projectId, content.id);
    if (outcome.ok) {
      report[outcome.value.wasPresent ? 'present' : 'added'].push(content);
    } else {
      report.failed.push({content, failure: outcome.failure});
    }
  }
  return report;
}

export function summarizeAdditions({
  added,
  present,
  failed,
}: AdditionReport): string {
  const total = added.length + present.length + failed.length;
  const numbers = present.map(({number}) => `#${number}`).join(', ');
  const repeats = `. ${numbers} ${present.length === 1 ? 'was' : 'were'} already in the project`;
  return `${added.length} of ${total} added${numbers && repeats}`;
}
