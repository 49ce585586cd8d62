import clsx from 'clsx';
import {useContext, type PropsWithChildren} from 'react';
import {Image, Pressable, View} from 'react-native';
import {parseWebAddress} from '../../domain/address';
import {imageAddress} from '../../domain/markdown/images';
import type {Alignment, Link, Picture} from '../../domain/markdown/nodes';
import {useAccount} from '../../stores/scope';
import {Icon, Text} from '../common';
import {RenderedImagesContext, MarkdownContext} from './context';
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

function LoadingPicture({node, address}: {node: Picture; address: string}) {
  const {url} = useContext(MarkdownContext);
  const openLink = useOpenLink();
  const {image, hasFailed} = useImage(address);
  if (!image) {
    const link = hasFailed && url ? {url} : undefined;
    return <AltText alt={node.alt} link={link} offer="Open on GitHub" />;
  }
  const aspectRatio = image.width / image.height || 1;
  const wanted = node.width ?? (node.height ?? image.height) * aspectRatio;
  return (
    <Pressable
      role="link"
      onPress={() => openLink(node.link ?? node.source ?? {url: address})}
      className="max-w-full active:opacity-80"
      style={{width: Math.min(wanted, MAX_HEIGHT * aspectRatio)}}>
      <Image
        aria-label={node.alt}
        source={{uri: image.uri}}
        resizeMode="contain"
        className="w-full"
        style={{aspectRatio}}
      />
    </Pressable>
  );
}

export function PictureView({node}: {node: Picture}) {
  const rendered = useContext(RenderedImagesContext);
  const address = imageAddress(node, rendered, useAccount().webUrl);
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
