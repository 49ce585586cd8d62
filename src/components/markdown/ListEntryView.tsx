import clsx from 'clsx';
import {useContext, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {textOf, type ListEntry, type Task} from '../../domain/markdown/nodes';
import {CheckMark, isRightToLeft, Pressable, Spinner, Text} from '../common';
import {MarkdownContext, SavingTasksContext} from './context';

function TaskBox({task, label}: {task: Task; label: string}) {
  const {onToggleTask} = useContext(MarkdownContext);
  const isPending = useContext(SavingTasksContext).some(
    ({text, occurrence}) =>
      text === task.text && occurrence === task.occurrence,
  );
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={task.checked}
      aria-busy={isPending}
      disabled={!onToggleTask || isPending}
      onPress={() => onToggleTask?.(task)}
      hitSlop={4}
      className="z-10 -ml-2.5 -mr-1.5 h-9 w-11 items-start justify-center pl-2.5 active:opacity-60">
      {isPending ? (
        <Spinner label="Saving" />
      ) : (
        <CheckMark checked={task.checked} />
      )}
    </Pressable>
  );
}

/** One item of a list, behind its bullet, number or box. */
export function ListEntryView({
  node,
  children,
}: PropsWithChildren<{node: ListEntry}>) {
  const {task, marker} = node;
  const [firstBlock] = node.children;
  const text = firstBlock ? textOf(firstBlock) : '';
  const isMirrored = isRightToLeft(text);
  return (
    <View className={isMirrored ? 'flex-row-reverse' : 'flex-row'}>
      {task ? (
        <TaskBox task={task} label={text || task.text} />
      ) : (
        <Text
          tone="ink-faint"
          className={clsx(
            'min-w-5 py-0.5',
            isMirrored ? 'pl-1.5 text-left' : 'pr-1.5 text-right',
          )}>
          {marker}
        </Text>
      )}
      <View className={clsx('flex-1 gap-1', task ? 'pt-[7px]' : 'py-0.5')}>
        {children}
      </View>
    </View>
  );
}
