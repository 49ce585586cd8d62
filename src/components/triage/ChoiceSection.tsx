import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import {useIsWide} from '../../theme';
import {
  Chip,
  ChipRow,
  IconButton,
  SectionLabel,
  type ChipProps,
} from '../common';

/** In a lower window each section keeps to one line, so that all of them show at once. */
const HEIGHT_TO_WRAP = 800;

interface ChoiceSectionProps {
  name: string;
  /** Follows the name in the heading. */
  note?: string;
  chips: ChipProps[];
  disabledReason?: DisabledReason;
  /** The picker with every choice, if the chips don't show them all. */
  renderPicker?(onClose: () => void): ReactNode;
}

export function ChoiceSection({
  name,
  note,
  chips,
  disabledReason,
  renderPicker,
}: ChoiceSectionProps) {
  const [isPicking, setIsPicking] = useState(false);
  const {height, fontScale} = useWindowDimensions();
  const wraps =
    useIsWide() || height >= HEIGHT_TO_WRAP * fontScale || chips.length === 0;
  const disabled = Boolean(disabledReason);
  const hint = disabledText(disabledReason);
  const choices = chips.map((chip, index) => (
    <Chip key={index} {...chip} disabled={disabled} hint={hint ?? chip.hint} />
  ));
  const search = renderPicker && (
    <IconButton
      icon="search"
      label={`Search ${name}`}
      disabled={disabled}
      hint={hint}
      onPress={() => setIsPicking(true)}
    />
  );
  return (
    <View>
      <View pointerEvents="none" className="-mb-1.5 -mt-2.5">
        <SectionLabel>{note ? `${name} · ${note}` : name}</SectionLabel>
      </View>
      {wraps ? (
        <View
          role="group"
          aria-label={name}
          className="flex-row flex-wrap gap-x-2">
          {choices}
          {search}
        </View>
      ) : (
        <View className="-mx-4 flex-row items-center">
          <View className="flex-1">
            <ChipRow label={name}>{choices}</ChipRow>
          </View>
          {search && <View className="pl-1 pr-[13px]">{search}</View>}
        </View>
      )}
      {isPicking && renderPicker?.(() => setIsPicking(false))}
    </View>
  );
}
