import clsx from 'clsx';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  ActionSheet,
  Fact,
  Icon,
  IconButton,
  Pressable,
  Text,
  type IconName,
  type SheetAction,
} from '../../common';

interface SavedViewRowProps {
  name: string;
  scope: {icon: IconName; label: string};
  summary: string;
  flaws: string[];
  onOpen(): void;
  onRename(): void;
  onDelete(): void;
}

type RowAction = SheetAction & {icon: IconName};

function SwipeAction({label, icon, destructive, disabled, onPress}: RowAction) {
  const tone = destructive ? 'bad' : 'brand-ink';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-w-20 items-center justify-center gap-1 px-2 active:opacity-60',
        destructive ? 'bg-bad-tint' : 'bg-brand-tint',
      )}>
      <Icon name={icon} tone={tone} />
      <Text size="caption" font="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

export function SavedViewRow({
  name,
  scope,
  summary,
  flaws,
  onOpen,
  onRename,
  onDelete,
}: SavedViewRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions: RowAction[] = [
    {label: 'Rename', icon: 'pencil', onPress: onRename},
    {label: 'Delete', icon: 'trash-2', destructive: true, onPress: onDelete},
  ];

  const renderActions = () => (
    <View aria-hidden={!isSwiped} className="flex-row">
      {actions.map(action => (
        <SwipeAction
          key={action.label}
          {...action}
          disabled={!isSwiped}
          onPress={() => {
            swipeable.current?.close();
            action.onPress();
          }}
        />
      ))}
    </View>
  );

  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        rightThreshold={40}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}>
        <View className="flex-row items-center bg-card pr-1">
          {/* With a mouse, the end of a swipe is also a click. */}
          <Pressable
            role="button"
            disabled={isSwiped}
            onPress={() => onOpen()}
            className="flex-1 gap-1 py-3 pl-3.5 active:opacity-60">
            <Text font="medium">{name}</Text>
            <Fact {...scope} tone="brand-ink" />
            <Text size="caption" tone="ink-faint" numberOfLines={2}>
              {summary}
            </Text>
            {flaws.map(flaw => (
              <Fact
                key={flaw}
                icon="triangle-alert"
                label={flaw}
                tone="caution"
              />
            ))}
          </Pressable>
          <IconButton
            icon="ellipsis"
            label={`Actions for ${name}`}
            variant="plain"
            disabled={isSwiped}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </Swipeable>
      {isMenuOpen && (
        <ActionSheet
          title={name}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
