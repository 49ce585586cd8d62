import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {useIsScreenFocused} from './useIsScreenFocused';

/** By portal, in the order of opening. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('A Portal needs an OverlayHost above it.');
});

const IsTopLayerContext = createContext(false);
export const useIsTopLayer = () => useContext(IsTopLayerContext);

interface LayerProps extends PropsWithChildren {
  isTop: boolean;
  className: string;
}

function Layer({isTop, className, children}: LayerProps) {
  // `inert` keeps a browser's keyboard focus out, as `aria-hidden` does readers.
  const covered = {'aria-hidden': !isTop, inert: !isTop};
  return (
    <View collapsable={false} className={className} {...covered}>
      <IsTopLayerContext value={isTop}>{children}</IsTopLayerContext>
    </View>
  );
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
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <Layer isTop={layers.size === 0} className="flex-1 bg-page">
        {children}
      </Layer>
      {[...layers].map(([id, content], index) => (
        <Layer
          key={id}
          isTop={index === layers.size - 1}
          className="absolute inset-0 overflow-hidden">
          {content}
        </Layer>
      ))}
      {renderAbove(layers.size > 0)}
    </SetLayersContext>
  );
}

/**
 * Shows its children in the overlay while its screen is in front. Of the
 * contexts below the host, only the navigation's reach them.
 */
export function Portal({children}: PropsWithChildren) {
  return useIsScreenFocused() ? <OpenPortal>{children}</OpenPortal> : null;
}

function OpenPortal({children}: PropsWithChildren) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // Before paint, or a controlled input inside would lose its cursor.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayers(layers => new Map(layers).set(id, content));
  }, [children, id, navigation, route, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id))),
    [id, setLayers],
  );

  return null;
}
