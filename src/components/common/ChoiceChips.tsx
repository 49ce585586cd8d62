import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {View, type ScrollView} from 'react-native';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {IconName} from './icons';

/** How much shows beyond the chosen chip, so that the next one stays in reach. */
const PEEK = 56;

export interface ChipChoice {
  id: string;
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  selected: boolean;
  onPress(): void;
}

interface ChoiceChipsProps {
  label: string;
  choices: ChipChoice[];
  peek?: number;
  trailing?: ReactNode;
}

/** A row of chips that keeps the chosen one in view. */
export function ChoiceChips({
  label,
  choices,
  peek = PEEK,
  trailing,
}: ChoiceChipsProps) {
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [ends, setEnds] = useState<Record<string, number>>({});
  const chosen = choices.find(({selected}) => selected);
  const chosenEnd = chosen === choices[0] ? 0 : ends[chosen?.id ?? ''];
  useEffect(() => {
    if (chosenEnd !== undefined && width > 0) {
      row.current?.scrollTo({
        x: Math.max(0, chosenEnd + peek - width),
        animated: false,
      });
    }
  }, [chosenEnd, peek, width]);

  return (
    <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <ChipRow ref={row} label={label}>
        {choices.map(({id, ...chip}) => (
          <View
            key={id}
            onLayout={({nativeEvent: {layout}}) =>
              setEnds(known => ({...known, [id]: layout.x + layout.width}))
            }>
            <Chip {...chip} />
          </View>
        ))}
        {trailing}
      </ChipRow>
    </View>
  );
}
