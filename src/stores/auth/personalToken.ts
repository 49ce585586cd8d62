import {
  fetchScopes,
  fetchViewer,
  readerForToken,
} from '../../api/github/auth/viewer';
import {hostLabel} from '../../domain/address';
import {missingScopes} from '../../domain/auth/scopes';
import {
  parseHost,
  parseToken,
  type TokenForm,
} from '../../domain/auth/tokenForm';
import {toFailure, type Failure} from '../../domain/failure';
import type {NewSession} from './sessionStore';

/** A message for either field, or a cause that belongs to neither. */
export interface TokenProblems extends Partial<TokenForm> {
  missingScopes?: string[];
  failure?: Failure;
}

function problemsOf(failure: Failure, webUrl: string): TokenProblems {
  const host = hostLabel(webUrl);
  switch (failure.kind) {
    case 'unauthorized':
      return {
        token: `${host} doesn’t accept this token. It may be incomplete, expired or made for another host.`,
      };
    case 'unreachable':
      return {
        host: `${host} can’t be reached. Check the name, and your connection or VPN.`,
      };
    case 'notFound':
      return {host: `GitHub’s API wasn’t found at ${host}.`};
    default:
      return {failure};
  }
}

/** Asks the form's host, and no other, whose token this is and what it may do. */
export async function checkPersonalToken(
  form: TokenForm,
  options: {signal: AbortSignal; acceptsFewerScopes?: boolean},
): Promise<NewSession | {problems: TokenProblems}> {
  const {value: accessToken, error: token} = parseToken(form.token);
  const {value: webUrl, error: host} = parseHost(form.host);
  if (!accessToken || !webUrl) {
    return {problems: {token, host}};
  }
  try {
    const github = readerForToken(webUrl, accessToken, options.signal);
    const scopes = await fetchScopes(github);
    const viewer = await fetchViewer(github);
    const missing = missingScopes(scopes);
    return missing.length > 0 && !options.acceptsFewerScopes
      ? {problems: {missingScopes: missing}}
      : {tokenKind: 'personal', webUrl, viewer, grant: {accessToken, scopes}};
  } catch (error) {
    return {problems: problemsOf(toFailure(error), webUrl)};
  }
}
