import clsx from 'clsx';
import {useContext, useState, type PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Image, View} from 'react-native';
import {parseWebAddress} from '../../domain/address';
import {imageAddress} from '../../domain/markdown/images';
import type {Alignment, Link, Picture} from '../../domain/markdown/nodes';
import type {LoadedImage} from '../../stores/markdown/images';
import {useAccount} from '../../stores/scope';
import {Icon, Pressable, Text} from '../common';
import {RenderedImagesContext, MarkdownContext} from './context';
import {ImageViewer} from './ImageViewer';
import {SvgView} from './SvgView';
import {useImage} from './useImage';
import {useOpenLink} from './useOpenLink';

const ALIGNMENTS = {
  left: 'justify-start',
  center: 'justify-center',
  right: 'justify-end',
};

export function Gallery({
  align = 'left',
  children,
}: PropsWithChildren<{align?: Alignment}>) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center gap-1.5',
        ALIGNMENTS[align],
      )}>
      {children}
    </View>
  );
}

interface AltTextProps {
  alt: string;
  link?: Link;
  /** Says where the link leads. */
  offer?: string;
}

function AltText({alt, link, offer}: AltTextProps) {
  const openLink = useOpenLink();
  return (
    <Pressable
      role={link && 'link'}
      disabled={!link}
      onPress={() => link && openLink(link)}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-sm border border-line bg-panel px-2.5 py-1.5 active:opacity-60">
      <Icon name="image" size={16} tone="ink-faint" />
      <View className="shrink">
        <Text size="footnote" tone="ink-soft">
          {alt}
        </Text>
        {link && (
          <Text size="caption" tone="link">
            {offer}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Keeps a phone screenshot from filling several screens of a tablet. */
const MAX_HEIGHT = 640;

/** iOS decodes a bitmap at the size that it first has, and reports that size. */
const LARGEST_BOX = {width: 900, height: MAX_HEIGHT};
const OUT_OF_SIGHT = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
} as const;
const FILL = {width: '100%', height: '100%'} as const;

function boxOf(node: Picture, {width, height}: LoadedImage) {
  const aspectRatio = width / height || 1;
  const wanted = node.width ?? (node.height ?? height) * aspectRatio;
  return {aspectRatio, width: Math.min(wanted, MAX_HEIGHT * aspectRatio)};
}

function LoadingPicture({node, address}: {node: Picture; address: string}) {
  const {url} = useContext(MarkdownContext);
  const openLink = useOpenLink();
  const original = node.source ?? {url: address};
  const {image, loader, hasFailed} = useImage(original.url, address);
  const [isOpen, setIsOpen] = useState(false);
  const failure = (
    <AltText
      alt={node.alt}
      link={url ? {url} : undefined}
      offer="Open on GitHub"
    />
  );
  if (hasFailed) {
    return failure;
  }
  const box = image && boxOf(node, image);
  return (
    <ErrorBoundary fallback={failure}>
      {!image && <AltText alt={node.alt} />}
      <Pressable
        role="link"
        aria-label={node.alt}
        aria-hidden={!image}
        disabled={!image}
        onPress={() => (node.link ? openLink(node.link) : setIsOpen(true))}
        className="max-w-full overflow-hidden active:opacity-80"
        style={box ? {width: box.width} : OUT_OF_SIGHT}>
        <View style={box ? {aspectRatio: box.aspectRatio} : LARGEST_BOX}>
          {image && 'root' in image ? (
            <SvgView drawing={image} />
          ) : (
            <Image
              {...loader}
              aria-label={node.alt}
              resizeMode="contain"
              style={FILL}
            />
          )}
        </View>
      </Pressable>
      {isOpen && image && (
        <ImageViewer
          image={image}
          alt={node.alt}
          onOpenOriginal={() => openLink(original)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ErrorBoundary>
  );
}

export function PictureView({node}: {node: Picture}) {
  const rendered = useContext(RenderedImagesContext);
  const {webUrl} = useAccount();
  if (!rendered) {
    return <AltText alt={node.alt} />;
  }
  const address = imageAddress(node, rendered, webUrl);
  const written = node.source?.url ?? '';
  return address ? (
    <LoadingPicture key={written} node={node} address={address} />
  ) : (
    <AltText
      alt={node.alt}
      link={node.source}
      offer={`Open on ${parseWebAddress(written)?.host ?? 'the web'}`}
    />
  );
}
