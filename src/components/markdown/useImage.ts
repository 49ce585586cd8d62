import {useContext, useRef, useState} from 'react';
import type {ImageProps} from 'react-native';
import {useIsOnline} from '../../stores/deviceStore';
import {
  fetchSvg,
  loadedImagesOf,
  type LoadedImage,
} from '../../stores/markdown/images';
import {useAccount} from '../../stores/scope';
import {MarkdownContext} from './context';

export type ImageLoader = Required<
  Pick<ImageProps, 'source' | 'onLoad' | 'onError'>
>;

/**
 * Learns an image's size from the Image that takes `loader`; on iOS, `Image.getSize`
 * is a download of its own. The first failure asks for a newly signed address.
 */
export function useImage(written: string, address: string) {
  const account = useAccount();
  const loaded = loadedImagesOf(account);
  const {onImageExpired} = useContext(MarkdownContext);
  const isOnline = useIsOnline();
  const [image, setImage] = useState(loaded.get(written));
  const [failed, setFailed] = useState<{address: string; wasOnline: boolean}>();
  const hasAskedAgain = useRef(false);
  const uri = image && 'uri' in image ? image.uri : address;

  function keep(found: LoadedImage) {
    loaded.set(written, found);
    setImage(found);
  }

  const loader: ImageLoader = {
    source: {uri},
    onLoad({nativeEvent: {source}}) {
      // Later loads report the size that it was drawn at.
      if (!image) {
        keep({uri, width: source.width, height: source.height});
      }
    },
    async onError() {
      if (image) {
        // It has left the device's memory, and its old address has expired.
        loaded.delete(written);
        setImage(undefined);
        if (uri !== address) {
          return;
        }
      }
      // A device's Image draws no SVG, and a proxied address does not tell the type.
      const drawing = await fetchSvg(account, address);
      if (drawing) {
        return keep(drawing);
      }
      setFailed({address, wasOnline: isOnline});
      if (isOnline && !hasAskedAgain.current) {
        hasAskedAgain.current = true;
        onImageExpired?.();
      }
    },
  };

  const hasFailed =
    !image && failed?.address === address && (failed.wasOnline || !isOnline);
  return {image, loader, hasFailed};
}
