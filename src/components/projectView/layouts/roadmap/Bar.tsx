import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {movableEndsOf} from '../../../../domain/roadmap/shift';
import {Pressable} from '../../../common';
import {WHOLE} from '../../card/useEntryPress';
import {BarFace} from './BarFace';
import {LiftedBar} from './LiftedBar';
import {useRoadmap} from './roadmapContext';
import type {BarModel} from './barDrag';
import {REACH, useBarDrag} from './useBarDrag';

interface BarProps extends BarModel {
  label: string;
  isDraggable: boolean;
  /** Its item is open beside the roadmap. */
  isOpen: boolean;
  isPending: boolean;
  onPress(): void;
}

export function Bar({
  label,
  isDraggable,
  isOpen,
  isPending,
  onPress,
  ...model
}: BarProps) {
  const {entry, fields, extent} = model;
  const {drag, titleWidth} = useRoadmap();
  const [isHovered, setIsHovered] = useState(false);
  const showsGrips = isDraggable && (isOpen || isHovered);
  const {gesture, travel, wasJustDropped} = useBarDrag(model, {
    enabled: isDraggable,
    isOpen,
  });
  const lift = useStore(drag, state =>
    state.lift?.entry.item.id === entry.item.id ? state.lift : undefined,
  );
  const resting = isPending ? 'opacity-60' : 'opacity-100';

  return (
    <>
      <View
        className="absolute inset-y-0"
        style={{
          left: titleWidth + extent.left - REACH,
          width: extent.width + 2 * REACH,
        }}>
        <GestureDetector gesture={gesture} touchAction="manipulation">
          <View collapsable={false} className="grow">
            <Pressable
              role="button"
              aria-label={`Dates, ${label}`}
              aria-busy={isPending}
              testID="bar"
              recyclingKey={entry.item.id}
              onPress={() => wasJustDropped() || onPress()}
              onHoverIn={() => setIsHovered(true)}
              onHoverOut={() => setIsHovered(false)}
              style={[WHOLE, {paddingHorizontal: REACH}]}
              className="grow select-none justify-center active:opacity-60">
              <View
                className={clsx(
                  'rounded-sm bg-page',
                  lift ? 'opacity-30' : resting,
                )}>
                <BarFace
                  entry={entry}
                  width={extent.width}
                  label={lift ? '' : label}
                  grips={
                    showsGrips && !lift
                      ? movableEndsOf(entry.item, fields)
                      : undefined
                  }
                />
              </View>
            </Pressable>
          </View>
        </GestureDetector>
      </View>
      {lift && <LiftedBar lift={lift} travel={travel} label={label} />}
    </>
  );
}
