import clsx from 'clsx';
import {useContext, type PropsWithChildren} from 'react';
import {Text as NativeText, Platform, type TextStyle} from 'react-native';
import {
  textOf,
  type Marks,
  type Paragraph,
  type Span,
} from '../../domain/markdown/nodes';
import {isRightToLeft, Text} from '../common';
import {MarkdownContext} from './context';
import {useOpenLink} from './useOpenLink';

const ALIGNMENTS = {
  left: 'text-left',
  center: 'text-center',
  right: 'text-right',
};
const HEADING_SIZES = ['title', 'heading', 'body', 'body'] as const;

export function ParagraphText({
  node,
  children,
}: PropsWithChildren<{node: Paragraph}>) {
  const {headingLevel, align} = node;
  const alignment =
    ALIGNMENTS[align ?? (isRightToLeft(textOf(node)) ? 'right' : 'left')];
  return headingLevel ? (
    <Text
      selectable
      role="heading"
      font="semibold"
      size={HEADING_SIZES[headingLevel - 1] ?? 'footnote'}
      className={clsx('pt-1.5', alignment)}>
      {children}
    </Text>
  ) : (
    <Text selectable tone="ink-soft" className={alignment}>
      {children}
    </Text>
  );
}

function classesOf({bold, code, struck, underlined, script, link}: Marks) {
  return clsx(
    code ? (bold ? 'font-mono-bold' : 'font-mono') : bold && 'font-semibold',
    link ? 'text-link' : (bold || code) && 'text-ink',
    struck ? 'line-through' : (underlined || link) && 'underline',
    script ? 'text-[11px]' : code && 'text-[13px]',
    code && 'rounded-[4px] bg-pressed px-1',
  );
}

/** The app ships no italic face, and iOS doesn't slant an upright one. */
const slantOf = ({italic, bold}: Marks): TextStyle | undefined =>
  italic
    ? {
        fontStyle: 'italic',
        ...Platform.select({
          native: {
            fontFamily: 'System',
            fontWeight: bold ? '600' : '400',
          } as const,
        }),
      }
    : undefined;

function LinkedSpan({node: {content, marks}}: {node: Span}) {
  const openLink = useOpenLink();
  const {url} = useContext(MarkdownContext);
  // A formula leads to the page that can typeset it.
  const link = marks.link ?? (url ? {url} : undefined);
  return (
    <NativeText
      role={link && 'link'}
      onPress={link && (() => openLink(link))}
      className={classesOf(marks)}
      style={slantOf(marks)}>
      {content}
    </NativeText>
  );
}

/** Spans use the bare Text, which inherits size and colour from its paragraph. */
export function spanOf(node: Span) {
  const {content, marks} = node;
  if (marks.link || marks.math) {
    return <LinkedSpan node={node} />;
  }
  const classes = classesOf(marks);
  return classes || marks.italic ? (
    <NativeText className={classes} style={slantOf(marks)}>
      {content}
    </NativeText>
  ) : (
    content
  );
}
