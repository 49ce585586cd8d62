import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {monotonicNow} from '../../domain/clock';

/** A change this soon after a touch is taken to be its result. */
const RESULT_MS = 1000;
const DOUBLE_TAP_MS = 300;
/** How far a second tap strays from the first. */
const REACH = 28;

interface Touch {
  x: number;
  y: number;
  at: number;
}

const GuardContext = createContext(() => {});

/** Keeps a second tap off whatever appears under the finger as `scene` changes. */
export function useDoubleTapGuard(scene: unknown): void {
  const shieldLastTouch = useContext(GuardContext);
  useLayoutEffect(shieldLastTouch, [scene, shieldLastTouch]);
}

/**
 * When a tap opens or closes a sheet or a screen, briefly covers the tapped spot.
 * Otherwise a double tap on "Set status…" would also press the "Clear" behind it.
 */
export function DoubleTapGuard({children}: PropsWithChildren) {
  const lastTouch = useRef<Touch>(undefined);
  const [shielded, setShielded] = useState<Touch>();

  function noteTouch({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    lastTouch.current = {x: pageX, y: pageY, at: monotonicNow()};
    return false;
  }

  const shieldLastTouch = useCallback(() => {
    const touch = lastTouch.current;
    if (touch && monotonicNow() - touch.at < RESULT_MS) {
      setShielded({...touch});
    }
  }, []);

  useEffect(() => {
    if (shielded) {
      const timer = setTimeout(() => setShielded(undefined), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [shielded]);

  return (
    <View
      className="flex-1 overflow-hidden"
      onStartShouldSetResponderCapture={noteTouch}>
      <GuardContext value={shieldLastTouch}>{children}</GuardContext>
      {shielded && (
        <View
          collapsable={false}
          style={[styles.shield, {left: shielded.x, top: shielded.y}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    margin: -REACH,
  },
});
