import {anchorLink} from './anchors';
import type {Inherited} from './flow';
import type {Element} from './html';
import {resolveLink} from './links';
import type {Alignment, Marks, Origin} from './nodes';

const markedBy = (tags: string, marks: Marks) =>
  tags.split(' ').map(tag => [tag, marks] as const);

const MARKS_BY_TAG = new Map([
  ...markedBy('b strong th dt', {bold: true}),
  ...markedBy('i em var cite', {italic: true}),
  ...markedBy('s del strike', {struck: true}),
  ...markedBy('ins', {underlined: true}),
  ...markedBy('code tt samp', {code: true}),
  ...markedBy('kbd', {code: true, bold: true}),
  ...markedBy('sub', {script: 'sub'}),
  ...markedBy('sup', {script: 'sup'}),
]);

const ALIGNMENTS: Alignment[] = ['left', 'center', 'right'];

function marksOf({tag, attributes}: Element, origin: Origin) {
  if (tag === 'a') {
    return {
      link: anchorLink(attributes.href) ?? resolveLink(attributes.href, origin),
    };
  }
  return attributes.class === 'language-math'
    ? {code: true, math: true}
    : MARKS_BY_TAG.get(tag);
}

/** What holds inside an element, given what holds around it. */
export function inherit(
  element: Element,
  outer: Inherited,
  origin: Origin,
): Inherited {
  const {tag, attributes} = element;
  const marks = marksOf(element, origin);
  const align =
    attributes.align ?? attributes.style?.replace('text-align:', '');
  return {
    marks: marks ? {...outer.marks, ...marks} : outer.marks,
    listDepth: outer.listDepth + Number(tag === 'ul' || tag === 'ol'),
    headingLevel: /^h[1-6]$/.test(tag) ? Number(tag[1]) : outer.headingLevel,
    align: ALIGNMENTS.find(a => a === align?.toLowerCase()) ?? outer.align,
  };
}
