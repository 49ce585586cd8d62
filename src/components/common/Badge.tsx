import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import type {ContentKind, ContentState, Label} from '../../domain/content';
import type {FieldOption, OptionColor} from '../../domain/project';
import {
  optionColors,
  palettes,
  tintOf,
  useColors,
  useOptionColors,
  useScheme,
} from '../../theme';
import {Text, type Tone} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Any colour, in place of a tone. It is adjusted until it reads. */
  color?: string;
  optionColor?: OptionColor;
  /** Keeps its width where its neighbours are cut short. */
  isRigid?: boolean;
}

export const Badge = memo(function Pill({
  label,
  tone = 'ink-faint',
  color,
  optionColor,
  isRigid,
}: BadgeProps) {
  const scheme = useScheme();
  const hue = optionColor ? optionColors[scheme][optionColor] : color;
  const tint = tintOf(hue ?? palettes[scheme][tone], scheme);
  return (
    <Text
      size="caption"
      font="medium"
      numberOfLines={1}
      className={clsx(
        'max-w-full overflow-hidden rounded-full px-2 py-0.5',
        isRigid ? 'shrink-0' : 'shrink',
      )}
      style={{color: tint.text, backgroundColor: tint.background}}>
      {label}
    </Text>
  );
});

export function LabelBadge({label}: {label: Pick<Label, 'name' | 'color'>}) {
  return <Badge label={label.name} color={`#${label.color}`} />;
}

export function LabelDot({color}: Pick<Label, 'color'>) {
  return (
    <View
      className="h-3 w-3 rounded-full border border-line-bold"
      style={{backgroundColor: `#${color}`}}
    />
  );
}

export function OptionBadge({
  option,
}: {
  option: Pick<FieldOption, 'name' | 'color'>;
}) {
  return <Badge label={option.name} optionColor={option.color} />;
}

const STATES: Record<ContentState, BadgeProps> = {
  open: {label: 'Open', tone: 'good'},
  closed: {label: 'Closed', tone: 'brand-ink'},
  merged: {label: 'Merged', tone: 'brand-ink'},
  draft: {label: 'Draft', tone: 'ink-faint'},
};

export function StateBadge({
  state,
  kind,
}: {
  state: ContentState;
  kind?: ContentKind;
}) {
  const {label, tone} = STATES[state];
  const isAbandoned = kind === 'pull_request' && state === 'closed';
  return <Badge label={label} tone={isAbandoned ? 'bad' : tone} />;
}

/** The ring beside a status. Without a colour it stands for "none". */
export function OptionDot({color}: {color?: OptionColor}) {
  const colors = useColors();
  const options = useOptionColors();
  return (
    <View
      className="h-3 w-3 rounded-full border-2"
      style={{borderColor: color ? options[color] : colors['line-bold']}}
    />
  );
}
