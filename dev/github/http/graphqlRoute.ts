import {
  executeSync,
  getVariableValues,
  GraphQLError,
  type ExecutionResult,
} from 'graphql';
import type {Handler} from 'hono';
import type {Call} from '../graphql/context';
import {price} from '../graphql/cost';
import {readDocument} from '../graphql/documents';
import {apiError, toWire} from '../graphql/errors';
import {absenceErrors, schemaWithoutInputs} from '../graphql/olderSchema';
import {resolveField} from '../graphql/resolveField';
import {scopeErrors} from '../graphql/scopes';
import type {Host, HostEnv} from '../host';
import type {Token} from '../oauth/tokens';
import {partialFault} from './faults';
import type {Budget} from './limits';
import {badGateway} from './replies';
import type {LoggedRequest} from '../request';

/** Milliseconds. They give the 1.9 s a page that users of GitHub's CLI report. */
const PACE = {request: 300, itemWithValues: 16, bareItem: 4};

const TIME_LIMIT = 10_000;

type Tally = Pick<Call, 'itemsRead' | 'omittedOrganizations'>;

const signOnHeader = ({omittedOrganizations: ids}: Tally) =>
  ids.size > 0
    ? {'x-github-sso': `partial-results; organizations=${[...ids]}`}
    : undefined;

function spend(budget: Budget, cost: number, {user}: Token) {
  if (budget.remaining === 0) {
    throw apiError(
      'RATE_LIMIT',
      `API rate limit already exceeded for user ID ${user.databaseId}.`,
    );
  }
  if (cost > budget.remaining) {
    throw apiError(
      'RATE_LIMITED',
      `API rate limit exceeded for user ID ${user.databaseId}.`,
    );
  }
  budget.remaining -= cost;
}

function run(
  {world, limits}: Host,
  token: Token,
  request: LoggedRequest,
  tally: Tally,
): ExecutionResult {
  const schema = schemaWithoutInputs(world.settings.absentFromSchema);
  const {document, operation, errors} = readDocument(
    request.query,
    request.operation,
  );
  if (!document || errors.length > 0) {
    return {errors};
  }
  if (!operation) {
    throw new GraphQLError(`No operation named "${request.operation}"`);
  }
  const variables = getVariableValues(
    schema,
    operation.variableDefinitions ?? [],
    request.variables,
  );
  const refusals = variables.errors ?? [
    ...absenceErrors(document, world.settings.absentFromSchema),
    ...scopeErrors(document, token),
  ];
  if (!variables.coerced || refusals.length > 0) {
    return {errors: refusals};
  }
  const priced = price({document, variables: variables.coerced}, operation);
  const budget = limits.budget(token.user);
  spend(budget, priced.cost, token);
  request.points = priced.cost;
  const call: Call = {
    world,
    token,
    viewer: token.user,
    rateLimit: {...budget, ...priced, used: budget.limit - budget.remaining},
    fault: partialFault(request.fault),
    ...tally,
  };
  return executeSync({
    schema,
    document,
    operationName: operation.name?.value,
    variableValues: request.variables,
    rootValue: {},
    contextValue: call,
    fieldResolver: resolveField,
  });
}

function orRefusal(attempt: () => ExecutionResult): ExecutionResult {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof GraphQLError) {
      return {errors: [error]};
    }
    throw error;
  }
}

export const graphqlRoute =
  (host: Host): Handler<HostEnv> =>
  async c => {
    const request = c.get('logged');
    if (request.kind === 'http') {
      return c.json({
        errors: [
          {
            message:
              'A query attribute must be specified and must be a string.',
          },
        ],
      });
    }
    const began = Date.now();
    const tally: Tally = {
      itemsRead: new Map(),
      omittedOrganizations: new Set(),
    };
    const {data, errors} = orRefusal(() =>
      run(host, c.get('token'), request, tally),
    );
    if (host.world.settings.paced) {
      request.processing = [...tally.itemsRead.values()].reduce(
        (sum, hasValues) =>
          sum + (hasValues ? PACE.itemWithValues : PACE.bareItem),
        PACE.request,
      );
      await host.world.clock.wait(
        began + Math.min(request.processing, TIME_LIMIT) - Date.now(),
      );
    }
    const reply = JSON.stringify({data, errors: errors?.map(toWire)});
    request.replyBytes = Buffer.byteLength(reply);
    return request.processing > TIME_LIMIT
      ? badGateway()
      : new Response(reply, {
          headers: {'content-type': 'application/json', ...signOnHeader(tally)},
        });
  };
