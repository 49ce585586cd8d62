import {union} from '../lists';
import {ownerAndName, type ViewerRepository} from '../repository';

/** GitHub's limit, not counting qualifiers. */
export const MAX_SEARCH_LENGTH = 256;

const HAS_MEANING = /[:()*,']|^-|^(AND|OR|NOT)$/;

/** Words for GitHub's search, quoted where it would take them for qualifiers or operators. */
export const literalWords = (text: string): string =>
  text
    .replace(/[‘’]/g, "'")
    .split(/[\s"“”„\\]+/)
    .filter(Boolean)
    .map(word => (HAS_MEANING.test(word) ? `"${word}"` : word))
    .join(' ');

/** Without these qualifiers, a search covers all of public GitHub. */
export function searchScopes(
  viewerLogin: string,
  repositories: ViewerRepository[],
): string[] {
  const qualifiers = repositories.map(({nameWithOwner, isInOrganization}) => {
    const {owner} = ownerAndName(nameWithOwner);
    if (isInOrganization) {
      return `org:${owner}`;
    }
    return owner === viewerLogin ? `user:${owner}` : `repo:${nameWithOwner}`;
  });
  return union([`user:${viewerLogin}`], qualifiers);
}
