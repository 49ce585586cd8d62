import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';

export const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** Pinching, dragging and double-tapping a picture that is centred in a frame. */
export function useZoom(frame: Size, picture: Size) {
  /** The picture's scale, and how far its centre lies from the frame's. */
  const view = useSharedValue({scale: 1, x: 0, y: 0});

  const withinFrame = (scale: number, x: number, y: number) => {
    'worklet';
    const slackX = Math.max(0, picture.width * scale - frame.width) / 2;
    const slackY = Math.max(0, picture.height * scale - frame.height) / 2;
    return {scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY)};
  };

  /** What lies under the given point of the frame stays there. */
  const zoomedBy = (factor: number, pointX: number, pointY: number) => {
    'worklet';
    const {scale, x, y} = view.get();
    const next = clamp(scale * factor, 1, MAX_ZOOM);
    const fromX = pointX - frame.width / 2;
    const fromY = pointY - frame.height / 2;
    return withinFrame(
      next,
      fromX + ((x - fromX) * next) / scale,
      fromY + ((y - fromY) * next) / scale,
    );
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      view.set(zoomedBy(scaleChange, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = view.get();
      view.set(withinFrame(scale, x + changeX, y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 30,
    onActivate: ({x, y}) => {
      'worklet';
      const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM;
      view.set(withTiming(zoomedBy(factor, x, y)));
    },
  });

  return {
    view,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomBy: (factor: number) =>
      view.set(withTiming(zoomedBy(factor, frame.width / 2, frame.height / 2))),
  };
}
