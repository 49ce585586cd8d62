import {GraphQLError} from 'graphql';
import type {ErrorFault} from '../request';

export const INTERNAL_MESSAGE =
  'Something went wrong while executing your query. This may be the result of a timeout, or it could be a GitHub bug.';

const USUAL_MESSAGES: Record<string, string> = {
  FORBIDDEN: 'You do not have the correct permissions to do this.',
  NOT_FOUND: 'Could not resolve to a node with that global id.',
  INSUFFICIENT_SCOPES:
    "Your token has not been granted the required scopes to execute this query. The 'id' field requires one of the following scopes: ['read:project'].",
  RATE_LIMIT: 'API rate limit already exceeded.',
  RATE_LIMITED: 'API rate limit exceeded.',
  RESOURCE_LIMITS_EXCEEDED: 'Resource limits for this query exceeded.',
};

export const apiError = (type: string, message: string, extensions?: object) =>
  new GraphQLError(message, {extensions: {...extensions, type}});

export const unprocessable = (message: string) =>
  apiError('UNPROCESSABLE', message);

export const unresolved = (what: string) =>
  apiError('NOT_FOUND', `Could not resolve to ${what}.`);

export const unknownId = (id: string) =>
  unresolved(`a node with the global id of '${id}'`);

export const notImplemented = (what: string) =>
  apiError(
    'NOT_IMPLEMENTED',
    `The GitHub stand-in does not implement ${what}.`,
  );

export const injectedError = ({type, message, extensions}: ErrorFault) =>
  apiError(
    type,
    message ?? USUAL_MESSAGES[type] ?? 'The request was refused.',
    extensions,
  );

/** GitHub puts an error's type beside its message, not among the extensions. */
export function toWire({
  message,
  path,
  locations,
  extensions: {type, ...extensions},
}: GraphQLError) {
  return {
    type,
    ...(type === 'RATE_LIMIT' && {code: 'graphql_rate_limit'}),
    path,
    ...(Object.keys(extensions).length > 0 && {extensions}),
    locations,
    message,
  };
}
