import clsx from 'clsx';
import {StyleSheet, View} from 'react-native';
import type {Entry} from '../../../../domain/project';
import {statusFieldOf} from '../../../../domain/project/fields';
import {chosenOptions} from '../../../../domain/project/fieldValues';
import type {End} from '../../../../domain/roadmap/dateFields';
import {useColors, useOptionColors} from '../../../../theme';
import {Icon, Text} from '../../../common';

/** Alphas of the status colour, as hex digits. */
const FILL = '38';
const EDGE = 'b3';

const LETTER_WIDTH = 6.2;
const PADDING = 4;
const GRIP_WIDTH = 16;

function statusColorOf({item, project}: Entry) {
  const status = statusFieldOf(project);
  const options = status && chosenOptions(status, item.fieldValues[status.id]);
  return options?.[0]?.color ?? 'GRAY';
}

interface BarFaceProps {
  entry: Entry;
  width: number;
  /** Stands after a bar that is too short for it. */
  label: string;
  /** Given, the bar is outlined and has grips at these ends. */
  grips?: End[];
}

export function BarFace({entry, width, label, grips}: BarFaceProps) {
  const color = useOptionColors()[statusColorOf(entry)];
  const outline = useColors()['brand-ink'];
  const room = width - 2 * (grips?.length ? GRIP_WIDTH : PADDING);
  // A short bar has its grips beside it.
  const inset = room > 0 ? 2 : -GRIP_WIDTH;
  const fits = room >= label.length * LETTER_WIDTH;
  return (
    <View
      className={clsx(
        'h-7 items-center justify-center rounded-sm',
        grips ? 'border-2' : 'border',
      )}
      style={{
        backgroundColor: color + FILL,
        borderColor: grips ? outline : color + EDGE,
      }}>
      <View
        style={
          fits
            ? undefined
            : [styles.beside, {left: width + PADDING - Math.min(inset, 0)}]
        }>
        <Text
          size="caption"
          tone={fits ? 'ink' : 'ink-faint'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          className={fits ? 'bg-transparent' : 'bg-page'}>
          {label}
        </Text>
      </View>
      {grips?.map(end => (
        <View
          key={end}
          className="absolute inset-y-0 justify-center"
          style={end === 'start' ? {left: inset} : {right: inset}}>
          <Icon name="grip-vertical" size={14} tone="ink" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {position: 'absolute', width: 240, alignItems: 'flex-start'},
});
