import type {Env, Token} from 'markdown-it';
import type {Work} from '../slices';
import {renderBlocks} from './dialect';
import {liftFootnotes} from './footnotes';
import {PIECE_LENGTH, piecesOf} from './limits';

/** GitHub shows these tags as text, because they would swallow what follows. */
const DISALLOWED_TAG =
  /<(?=\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext)[\s/>])/gi;

/** Reading a token takes about as long as reading this many characters. */
export const TOKEN_COST = 8;

/** A long paragraph's text as several tokens. Markup across a cut is lost. */
const inPieces = (token: Token): Token[] =>
  token.type === 'inline' && token.content.length > PIECE_LENGTH
    ? piecesOf(token.content).map(content =>
        Object.assign(Object.create(token), {content, children: []}),
      )
    : [token];

function* render(tokens: Token[], definitions: Env): Work<string> {
  let html = '';
  let batch: Token[] = [];
  let cost = 0;
  for (const token of tokens) {
    for (const piece of inPieces(token)) {
      batch.push(piece);
      cost += TOKEN_COST + piece.content.length;
      if (cost >= PIECE_LENGTH / 2) {
        html += renderBlocks(batch, definitions);
        [batch, cost] = [[], 0];
        yield;
      }
    }
  }
  return html + renderBlocks(batch, definitions);
}

/** The HTML of a body, or of its `start` alone. That cites footnotes, but leaves them for the real end. */
export function* renderHtml(
  tokens: Token[],
  definitions: Env,
  start?: Token[],
): Work<string> {
  const {text, notes} = liftFootnotes(tokens);
  const withNotes = {...definitions, notes};
  let html = yield* render(start ? liftFootnotes(start).text : text, withNotes);
  if (notes.numbers.size > 0 && !start) {
    html += '<hr><ol>';
    // The map grows as one note cites another.
    for (const [label, number] of notes.numbers) {
      const note = yield* render(notes.blocks.get(label)!, withNotes);
      html += `<li id="footnote${number}">${note}</li>`;
      yield;
    }
    html += '</ol>';
  }
  return html.replace(DISALLOWED_TAG, '&lt;');
}
