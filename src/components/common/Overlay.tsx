import clsx from 'clsx';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Animated, View} from 'react-native';
import {useIsWide, WideContext} from '../../theme';
import {useDoubleTapGuard} from './DoubleTapGuard';
import {AboveKeyboard} from './keyboard/AboveKeyboard';
import {usePresence} from './usePresence';

interface Layer {
  id: string;
  content: ReactNode;
  isLeaving?: boolean;
}

interface Overlay {
  show(id: string, content: ReactNode): void;
  hide(id: string): void;
}

export const OverlayContext = createContext<Overlay | null>(null);

const LayerContext = createContext({
  isTop: true,
  presence: new Animated.Value(1),
});

/** Whether the surrounding layer is the one in use, and how far it has eased in. */
export const useLayer = () => useContext(LayerContext);

/** Out of reach for screen readers and, in a browser, for the keyboard. */
export const covered = (isCovered: boolean) => ({
  collapsable: false,
  'aria-hidden': isCovered,
  inert: isCovered,
});

interface LayerViewProps {
  layer: Layer;
  isTop: boolean;
  onGone(): void;
}

function LayerView({
  layer: {content, isLeaving},
  isTop,
  onGone,
}: LayerViewProps) {
  const presence = usePresence(isLeaving, onGone);
  const state = useMemo(() => ({isTop, presence}), [isTop, presence]);
  return (
    <View
      className={clsx(
        'absolute inset-0 overflow-hidden',
        isLeaving && 'pointer-events-none',
      )}
      {...covered(!isTop)}>
      <LayerContext value={state}>{content}</LayerContext>
    </View>
  );
}

/** A change of layout would unmount an open sheet's owner, and with it what was typed. */
function useIsWideBeneath(hasLayers: boolean): boolean {
  const isWide = useIsWide();
  const [held, setHeld] = useState(isWide);
  if (!hasLayers && held !== isWide) {
    setHeld(isWide);
  }
  return held;
}

interface OverlayHostProps extends PropsWithChildren {
  /** Draws what stays above every layer. */
  renderAbove(hasLayers: boolean): ReactNode;
}

/**
 * Draws portals over the app, newest on top. Native modals would cover toasts,
 * fail when chained on iOS, and each need a gesture root of their own.
 */
export function OverlayHost({children, renderAbove}: OverlayHostProps) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [overlay] = useState<Overlay>({
    show: (id, content) =>
      setLayers(all =>
        all.some(layer => layer.id === id)
          ? all.map(layer => (layer.id === id ? {id, content} : layer))
          : [...all, {id, content}],
      ),
    hide: id =>
      setLayers(all =>
        all.map(layer =>
          layer.id === id ? {...layer, isLeaving: true} : layer,
        ),
      ),
  });
  const remove = (id: string) =>
    setLayers(all => all.filter(layer => layer.id !== id));
  const top = layers.filter(layer => !layer.isLeaving).at(-1);
  const isWideBeneath = useIsWideBeneath(Boolean(top));
  useDoubleTapGuard(top?.id);

  return (
    <OverlayContext value={overlay}>
      <View className="flex-1 bg-page" {...covered(Boolean(top))}>
        <WideContext value={isWideBeneath}>{children}</WideContext>
      </View>
      <View
        className={clsx('absolute inset-0', !top && 'pointer-events-none')}
        {...covered(!top)}>
        <AboveKeyboard>
          <View className="flex-1">
            {layers.map(layer => (
              <LayerView
                key={layer.id}
                layer={layer}
                isTop={layer === top}
                onGone={() => remove(layer.id)}
              />
            ))}
          </View>
        </AboveKeyboard>
      </View>
      {renderAbove(Boolean(top))}
    </OverlayContext>
  );
}
