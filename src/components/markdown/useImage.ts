import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Image} from 'react-native';
import {useIsOnline} from '../../stores/deviceStore';
import {MarkdownContext} from './context';

interface LoadedImage {
  uri: string;
  width: number;
  height: number;
}

/** Measures an image. The first failure asks for a newly signed address. */
export function useImage(address: string) {
  const {onImageExpired} = useContext(MarkdownContext);
  const isOnline = useIsOnline();
  const [image, setImage] = useState<LoadedImage>();
  const [failedAddress, setFailedAddress] = useState<string>();
  const hasAskedAgain = useRef(false);

  const onFailure = useEffectEvent((failed: string) => {
    if (failed !== address) {
      return;
    }
    setFailedAddress(failed);
    if (isOnline && !hasAskedAgain.current) {
      hasAskedAgain.current = true;
      onImageExpired?.();
    }
  });

  // Each refresh signs the address anew, which is no reason to load it again.
  useEffect(() => {
    if (!image) {
      Image.getSize(
        address,
        (width, height) => setImage({uri: address, width, height}),
        () => onFailure(address),
      );
    }
  }, [address, image, isOnline]);

  return {image, hasFailed: !image && failedAddress === address};
}
