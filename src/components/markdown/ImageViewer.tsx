import {useLayoutEffect, useState} from 'react';
import {Animated, Image, Keyboard, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Reanimated, {useAnimatedStyle} from 'react-native-reanimated';
import type {LoadedImage} from '../../stores/markdown/images';
import {IconButton, Portal, useBackButton, useLayer} from '../common';
import {SafeFrame, TopBar} from '../layout';
import {SvgView} from './SvgView';
import {MAX_ZOOM, useZoom, type Size} from './useZoom';

const ZOOM_STEP = 1.75;

interface ImageViewerProps {
  image: LoadedImage;
  alt: string;
  onOpenOriginal(): void;
  onClose(): void;
}

/** An image over the whole window. Open while it is mounted. */
export function ImageViewer(props: ImageViewerProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <ViewerLayer {...props} />
    </Portal>
  );
}

function ViewerLayer({image, alt, onOpenOriginal, onClose}: ImageViewerProps) {
  const {isTop, presence} = useLayer();
  useBackButton(onClose, isTop);
  const [frame, setFrame] = useState<Size>({width: 0, height: 0});
  const fit = Math.min(frame.width / image.width, frame.height / image.height);
  const sizeAt = (scale: number) => ({
    width: image.width * fit * scale,
    height: image.height * fit * scale,
  });
  const {view, gesture, zoomBy} = useZoom(frame, sizeAt(1));

  // iOS decodes a bitmap at the size that it is laid out at, so that is its largest.
  const laidOutAt = 'uri' in image ? MAX_ZOOM : 1;
  const placement = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {
      transform: [{translateX: x}, {translateY: y}, {scale: scale / laidOutAt}],
    };
  });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={alt}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, {opacity: presence}]}>
      <SafeFrame>
        <TopBar
          title={alt}
          onClose={onClose}
          actions={
            <>
              <IconButton
                icon="minus"
                label="Zoom out"
                onPress={() => zoomBy(1 / ZOOM_STEP)}
              />
              <IconButton
                icon="plus"
                label="Zoom in"
                onPress={() => zoomBy(ZOOM_STEP)}
              />
              <IconButton
                icon="external-link"
                label="Open original"
                onPress={onOpenOriginal}
              />
            </>
          }
        />
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            onLayout={({nativeEvent: {layout}}) =>
              setFrame({width: layout.width, height: layout.height})
            }
            className="flex-1 items-center justify-center overflow-hidden bg-panel">
            {fit > 0 && (
              <Reanimated.View
                style={[styles.picture, sizeAt(laidOutAt), placement]}>
                {'uri' in image ? (
                  <Image
                    aria-label={alt}
                    source={{uri: image.uri}}
                    resizeMode="contain"
                    style={sizeAt(laidOutAt)}
                  />
                ) : (
                  <SvgView drawing={image} />
                )}
              </Reanimated.View>
            )}
          </View>
        </GestureDetector>
      </SafeFrame>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: {position: 'absolute', pointerEvents: 'none'},
});
