import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsWide} from '../../theme';
import {IconButton, Mark, PINNED_TEXT_SCALE, Text} from '../common';
import {usePaneFrame} from './pane';
import {useRouter} from './router';

/** Buttons for the screens without a tab: in the top bar on phones, else in the rail. */
export function AppShortcuts() {
  const {openScreen} = useRouter();
  return (
    <>
      <IconButton
        icon="search"
        label="Search"
        onPress={() => openScreen('Search', {})}
      />
      <IconButton
        icon="bookmark"
        label="Saved Views"
        onPress={() => openScreen('SavedViews')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => openScreen('Settings')}
      />
    </>
  );
}

export interface TopBarProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** A tab's first screen has the mark in place of Back. */
  tabRoot?: boolean;
  /** Puts a cross in place of Back or the mark. */
  onClose?(): void;
  closeLabel?: string;
}

export function TopBar({
  title,
  subtitle,
  actions,
  tabRoot,
  onClose,
  closeLabel = 'Close',
}: TopBarProps) {
  const {goBack} = useRouter();
  const closes = usePaneFrame()?.isFirst || onClose;
  const isHome = !useIsWide() && tabRoot && !onClose;
  return (
    <View className="min-h-[60px] flex-row items-center border-b border-line pl-4 pr-[13px]">
      {isHome && (
        <View className="mr-2.5">
          <Mark />
        </View>
      )}
      {(onClose || !tabRoot) && (
        <View className="-ml-2.5">
          <IconButton
            icon={closes ? 'x' : 'chevron-left'}
            label={closes ? closeLabel : 'Back'}
            variant="plain"
            onPress={onClose ?? goBack}
          />
        </View>
      )}
      <View className="flex-1 py-2 pr-1">
        <Text
          role="heading"
          size="heading"
          font="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          className="text-left">
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Subtitle>{subtitle}</Subtitle>
        ) : (
          subtitle
        )}
      </View>
      <View className="flex-row items-center gap-0.5">
        {actions}
        {isHome && <AppShortcuts />}
      </View>
    </View>
  );
}

export function Subtitle({children}: {children: string}) {
  return (
    <Text
      size="caption"
      tone="ink-faint"
      numberOfLines={2}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      className="text-left">
      {children}
    </Text>
  );
}
