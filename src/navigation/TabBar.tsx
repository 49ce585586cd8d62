import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Mark, Pressable, Text, type IconName} from '../components/common';
import {AppShortcuts, useHasBottomBar, useObstacle} from '../components/layout';
import {useIsWide} from '../theme';
import type {TabRoutes} from './routes';

export type TabsProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

const TABS: {name: keyof TabRoutes; label: string; icon: IconName}[] = [
  {name: 'MyWork', label: 'My Work', icon: 'inbox'},
  {name: 'ProjectsTab', label: 'Projects', icon: 'square-kanban'},
  {name: 'Followed', label: 'Followed', icon: 'star'},
];

function TabButtons({
  state,
  navigation,
  className,
}: TabsProps & {className: string}) {
  return TABS.map(({name, label, icon}) => {
    const isCurrent = state.routes[state.index]?.name === name;
    const tone = isCurrent ? 'brand-ink' : 'ink-faint';
    const press = () => {
      // On the current tab, this event returns its stack and list to the top.
      const target = state.routes.find(route => route.name === name)?.key;
      navigation.emit({type: 'tabPress', target, canPreventDefault: true});
      if (!isCurrent) {
        navigation.navigate(name);
      }
    };
    return (
      <Pressable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isCurrent}
        onPress={press}
        className={clsx(
          'items-center justify-center rounded-lg py-1 active:opacity-60',
          isCurrent && 'bg-brand-tint',
          className,
        )}>
        <Icon name={icon} size={22} tone={tone} />
        <Text
          size="micro"
          font="medium"
          tone={tone}
          maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Pressable>
    );
  });
}

function Rail(props: TabsProps) {
  const {top, bottom, left} = useSafeAreaInsets();
  return (
    <View
      className="border-r border-line bg-page"
      style={{paddingTop: top, paddingBottom: bottom, paddingLeft: left}}>
      <View className="flex-1 items-center px-2 py-3">
        <Mark />
        <View
          role="tablist"
          aria-label="Sections"
          className="flex-1 gap-2 pt-6">
          <TabButtons {...props} className="min-h-[50px] w-16 gap-0.5" />
        </View>
        <AppShortcuts />
      </View>
    </View>
  );
}

/** Below this height, as on a phone on its side, labels stand beside their icons. */
const LOW_WINDOW = 500;

function BottomTabs(props: TabsProps) {
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  return (
    <View
      className="border-t border-line bg-page"
      style={{paddingBottom: useSafeAreaInsets().bottom}}>
      <View
        role="tablist"
        aria-label="Sections"
        onLayout={useObstacle('tabs')}
        className={clsx('flex-row justify-evenly', isLow ? 'py-0.5' : 'py-2')}>
        <TabButtons
          {...props}
          className={
            isLow ? 'min-h-11 flex-row gap-2 px-4' : 'min-h-[50px] w-24 gap-0.5'
          }
        />
      </View>
    </View>
  );
}

export function TabBar(props: TabsProps) {
  const hasBottomBar = useHasBottomBar();
  return useIsWide() || hasBottomBar ? null : <BottomTabs {...props} />;
}

/**
 * Puts the rail beside the screens when wide. The navigator's own side bar
 * would move them in the view tree, and their lists would lose their place.
 */
export function RailLayout({children, ...tabs}: PropsWithChildren<TabsProps>) {
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <Rail {...tabs} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
