import * as v from 'valibot';
import {isLoopback, parseWebAddress} from '../address';

export interface TokenForm {
  token: string;
  host: string;
}

const QUOTES_AND_INVISIBLES = /["'`‘’“”<>\u200b-\u200f\u2060\ufeff]/g;
const SCHEME_AND_HOST = /^(?:([a-z]+):\/\/)?([^/?#]*)/;
const HOST_NAME = /^[a-z\d:][a-z\d:.-]*$/;
const CLOUD_ALIAS = /^(?:www|api)\.(github\.com|[a-z\d-]+\.ghe\.com)$/;

const pasted = v.pipe(
  v.string(),
  v.transform(text => text.replace(QUOTES_AND_INVISIBLES, '')),
  v.trim(),
);

const tokenSchema = v.pipe(
  pasted,
  // Copied from a header or an .env file, or wrapped by a mail program.
  v.transform(text =>
    text.replace(/^(?:.*=|.*\b(?:bearer|token):?\s)/i, '').replace(/\s/g, ''),
  ),
  v.nonEmpty('Paste a token.'),
  v.check(
    token => !token.startsWith('github_pat_'),
    'This is a fine-grained token, which can’t reach personal projects. Create a classic one.',
  ),
  v.check(
    token => !/^gh[usr]_/.test(token),
    'This isn’t a classic personal token, which starts with ghp_.',
  ),
  v.regex(/^\w+$/, 'A token has only letters, digits and underscores.'),
);

/** The scheme, host and port of a pasted host or link. */
function webUrlOf(text: string): string | undefined {
  const [, typedScheme, authority] = SCHEME_AND_HOST.exec(text) ?? [];
  const scheme =
    typedScheme ?? (isLoopback(`http://${authority}`) ? 'http' : 'https');
  const address = parseWebAddress(`${scheme}://${authority}`);
  if (!authority || !address || !HOST_NAME.test(address.host)) {
    return undefined;
  }
  const defaultPort = scheme === 'https' ? /\.?(:443|:)?$/ : /\.?(:80|:)?$/;
  const host = authority.replace(defaultPort, '').replace(CLOUD_ALIAS, '$1');
  return `${scheme}://${host}`;
}

const hostSchema = v.pipe(
  pasted,
  v.toLowerCase(),
  v.transform(webUrlOf),
  v.string('Enter a host, such as github.com.'),
  v.check(
    webUrl => webUrl.startsWith('https:') || isLoopback(webUrl),
    'A token can’t be sent over plain http. Use https.',
  ),
);

type Parsed = {value: string; error?: never} | {value?: never; error: string};

function parse(schema: v.GenericSchema<string>, text: string): Parsed {
  const result = v.safeParse(schema, text, {abortEarly: true});
  return result.success
    ? {value: result.output}
    : {error: result.issues[0].message};
}

export const parseToken = (text: string) => parse(tokenSchema, text);

/** Its value is the host's web address. */
export const parseHost = (text: string) => parse(hostSchema, text);
