import {useMemo, useState} from 'react';
import type {Task} from '../../domain/markdown/nodes';

/** A body holds these for its boxes, since a colleague's edit can move a task to another box. */
export function useSavingTasks(
  save: ((task: Task) => Promise<unknown>) | undefined,
  isReading: boolean,
) {
  const [saving, setSaving] = useState<Task[]>([]);
  const [answered, setAnswered] = useState<Task[]>([]);
  // A long body shows its old ticks until the new one is read.
  if (answered.length > 0 && !isReading) {
    setSaving(saving.filter(task => !answered.includes(task)));
    setAnswered([]);
  }
  const toggle = useMemo(
    () =>
      save &&
      (async (task: Task) => {
        setSaving(tasks => [...tasks, task]);
        await save(task);
        setAnswered(tasks => [...tasks, task]);
      }),
    [save],
  );
  return {saving, toggle};
}
