import {
  memo,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {View} from 'react-native';
import {holdsAnchor} from '../../domain/markdown/anchors';
import type {Block, Details} from '../../domain/markdown/nodes';
import {takePortion} from '../../domain/markdown/portion';
import {Button} from '../common';
import {AnchorTarget, PendingJumpContext} from './anchors';
import {Callout} from './Callout';
import {CodeBlock} from './CodeBlock';
import {IsReadingContext} from './context';
import {Disclosure} from './Disclosure';
import {displayWith} from './display';
import {ListEntryView} from './ListEntryView';
import {Gallery, PictureView} from './Pictures';
import {ParagraphText, spanOf} from './Prose';
import {TableCell, TableFrame} from './Table';

const Display = displayWith({
  span: spanOf,
  paragraph: (node, spans) => {
    const text = <ParagraphText node={node}>{spans}</ParagraphText>;
    return node.anchors ? (
      <AnchorTarget anchors={node.anchors}>{text}</AnchorTarget>
    ) : (
      text
    );
  },
  code: node => <CodeBlock node={node} />,
  quote: (node, blocks) => <Callout alert={node.alert}>{blocks}</Callout>,
  list: (_, entries) => <View>{entries}</View>,
  entry: (node, blocks) => <ListEntryView node={node}>{blocks}</ListEntryView>,
  table: (node, rows) => <TableFrame node={node}>{rows}</TableFrame>,
  row: (_, cells) => (
    <View role="row" className="flex-row border-t border-line">
      {cells}
    </View>
  ),
  cell: (node, blocks) => <TableCell node={node}>{blocks}</TableCell>,
  gallery: (node, pictures) => <Gallery align={node.align}>{pictures}</Gallery>,
  picture: node => <PictureView node={node} />,
  divider: () => <View className="my-1.5 h-px bg-line-bold" />,
  details: node => <DetailsView node={node} />,
});

function useHoldsJumpTarget(blocks: Block[]): boolean {
  const jump = useContext(PendingJumpContext);
  return !!jump && holdsAnchor(blocks, jump.anchor);
}

function DetailsView({node}: {node: Details}) {
  const mustOpen = useHoldsJumpTarget(node.body);
  return (
    <Disclosure
      summary={node.summary}
      startsOpen={node.startsOpen}
      mustOpen={mustOpen}>
      <Blocks blocks={node.body} />
    </Disclosure>
  );
}

// In nodes. The first portion holds several phone screens of prose.
const FIRST_PORTION = 400;
const NEXT_PORTION = 1_000;
const MOUNTED_AT_ONCE = 100;

interface BlocksProps {
  blocks: Block[];
  /** Given while the blocks are only the start of the body. */
  onReadAll?(): void;
}

/** Draws a long body a portion at a time, so that no frame has to mount it all. */
export const Blocks = memo(function BlockPortions({
  blocks,
  onReadAll,
}: BlocksProps) {
  const isReading = useContext(IsReadingContext);
  const [wanted, setWanted] = useState(FIRST_PORTION);
  const [drawn, setDrawn] = useState(MOUNTED_AT_ONCE);
  const portion = useMemo(() => takePortion(blocks, drawn), [blocks, drawn]);
  const holdsTarget = useHoldsJumpTarget(blocks);
  const hidesTarget = !useHoldsJumpTarget(portion.blocks) && holdsTarget;
  const isGrowing = portion.hasMore && (drawn < wanted || hidesTarget);
  useEffect(() => {
    if (isGrowing) {
      // One step a frame, or several would be laid out together.
      const frame = requestAnimationFrame(() =>
        startTransition(() => setDrawn(drawn + MOUNTED_AT_ONCE)),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [isGrowing, drawn]);

  function showMore() {
    setWanted(Math.max(wanted, drawn) + NEXT_PORTION);
    onReadAll?.();
  }

  const isBusy = isGrowing || (isReading && !!onReadAll);
  const isOpening = isGrowing && drawn < FIRST_PORTION;
  return (
    <View className="gap-2.5">
      <Display blocks={portion.blocks} />
      {(portion.hasMore || onReadAll) && !isOpening && (
        <Button
          label="Show more"
          icon="chevron-down"
          variant="secondary"
          compact
          busy={isBusy}
          onPress={showMore}
        />
      )}
    </View>
  );
});
