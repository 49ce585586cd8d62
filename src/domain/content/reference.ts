import {parseWebAddress, pathOnGitHub} from '../address';
import type {Content} from '.';

/** An issue or pull request, as people name one. */
export interface Reference {
  /** "owner/name". Missing where only a number was given. */
  repository?: string;
  number: number;
}

/** The largest Int of GraphQL. */
const MAX_NUMBER = 2 ** 31 - 1;

const TYPED = /^(?:([\w-]+\/[\w.-]+)\s*#|#|gh-)?\s*(\d+)$/i;
const LINKED = /^\/([\w-]+\/[\w.-]+)\/(?:issues|pull)\/(\d+)(?:\/|$)/i;

/** The path of a link to the GitHub host in use, with or without its scheme. */
export function linkedPath(text: string, githubUrl: string) {
  const scheme = parseWebAddress(githubUrl)?.scheme;
  const address = text.includes('://') ? text : `${scheme}://${text}`;
  return pathOnGitHub(address, githubUrl) ?? '';
}

/** Reads "12", "#12", "owner/name#12" or a link on the GitHub host in use. */
export function parseReference(
  input: string,
  githubUrl: string,
): Reference | undefined {
  // NFKC turns the full-width signs and digits of some keyboards into ASCII.
  const text = input.normalize('NFKC').trim();
  const [, repository, digits] =
    TYPED.exec(text) ?? LINKED.exec(linkedPath(text, githubUrl)) ?? [];
  const number = Number(digits);
  return number > 0 && number <= MAX_NUMBER ? {repository, number} : undefined;
}

/** Without a repository, a reference names that number in any of them. */
export const refersTo = (
  {repository, number}: Reference,
  content: Content,
): boolean =>
  content.number === number &&
  (!repository ||
    content.repository?.nameWithOwner.toLowerCase() ===
      repository.toLowerCase());
