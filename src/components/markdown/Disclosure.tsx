import {useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, Pressable, Text} from '../common';

interface DisclosureProps extends PropsWithChildren {
  summary: string;
  startsOpen?: boolean;
  /** Opens it. It stays open afterwards. */
  mustOpen?: boolean;
}

export function Disclosure({
  summary,
  startsOpen = false,
  mustOpen,
  children,
}: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) {
    setIsOpen(true);
  }
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="-my-1 min-h-11 flex-row items-center gap-1.5 active:opacity-60">
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={16} />
        <Text font="medium" className="shrink">
          {summary}
        </Text>
      </Pressable>
      {isOpen && <View className="pt-1">{children}</View>}
    </View>
  );
}
