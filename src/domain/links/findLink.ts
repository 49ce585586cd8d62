import {isLoopback, parseWebAddress, queryOf} from '../address';

const WRAPPED = /^laneway:\/\/open\/?(?:\?|$)/i;
const WITH_SCHEME = /\b(https?|laneway):\/\/([^\s<>"“”]+)/i;
/** Without a scheme, a text is a link only if all of it is a host and a path of some depth. */
const BARE = /^()([\w-]+(?:\.[\w-]+)+(?::\d+)?\/[\w.-]+\/\S+)$/;
const SENTENCE_END = /[.,;:!?)\]'’`]+$/;
/** Far more than any address, and little enough to read between keystrokes. */
const MAX_LENGTH = 4_000;

/** The text inside `laneway://open?url=…`, as Android's Share arrives. Other text stays as it is. */
export const unwrapped = (text: string): string =>
  WRAPPED.test(text) ? (queryOf(text).get('url') ?? '') : text;

/** The first web address in pasted or shared text. It may lack its scheme, or have the app's. */
export function findLink(input: string): string | undefined {
  const text = unwrapped(input.trim()).slice(0, MAX_LENGTH);
  const [, written = '', found = ''] =
    WITH_SCHEME.exec(text) ?? BARE.exec(text) ?? [];
  const rest = found.replace(SENTENCE_END, '');
  const usual = isLoopback(`http://${rest}`) ? 'http' : 'https';
  const scheme = /^http/i.test(written) ? written.toLowerCase() : usual;
  const url = `${scheme}://${rest}`;
  return parseWebAddress(url) && url;
}
