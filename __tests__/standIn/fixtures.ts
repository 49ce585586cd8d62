import {startGitHub} from '../../dev/github';
import {stopAfterTest} from '../support/running';

/** A fresh stand-in, and ways to call it that share no code with the app. */
export async function start(options = {}) {
  const github = stopAfterTest(await startGitHub(options));

  const callerWith = ({accessToken}) => {
    const request = (path, init = {}) =>
      fetch(github.url + path, {
        headers: {authorization: `Bearer ${accessToken}`},
        ...init,
      });
    const send = (query, variables = {}) =>
      request('/api/graphql', {
        method: 'POST',
        body: JSON.stringify({query, variables}),
      });
    const ask = async (query, variables = {}) =>
      (await send(query, variables)).json();
    const mutate = (name, input, selection = 'clientMutationId') =>
      ask(
        `mutation($input: ${name[0].toUpperCase()}${name.slice(1)}Input!) { result: ${name}(input: $input) { ${selection} } }`,
        {input},
      );
    const askNode = ({id, __typename}, selection) =>
      ask(`{ node(id: "${id}") { ... on ${__typename} { ${selection} } } }`);
    const read = async (node, selection) => {
      const {data, errors} = await askNode(node, selection);
      expect(errors).toBeUndefined();
      return data.node;
    };
    return {request, send, ask, askNode, mutate, read};
  };

  const submit = (path, fields, headers = {accept: 'application/json'}) =>
    fetch(new URL(path, github.url), {
      method: 'POST',
      headers,
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });

  return {
    github,
    submit,
    callerWith,
    as: seed => callerWith(github.issueToken(seed)),
    ...callerWith(github.issueToken({expiresIn: null})),
  };
}

export const VIEWER = 'query Viewer { viewer { login } }';

export const errorTypes = ({errors = []}) => [
  ...new Set(errors.map(({type}) => type)),
];
