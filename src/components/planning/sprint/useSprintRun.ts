import {useState} from 'react';
import {disabledText} from '../../../domain/disabledReason';
import type {Project} from '../../../domain/project';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';

/** Runs one edit of a sprint at a time. `access` is for the buttons that start one. */
export function useSprintRun(project: Project) {
  const [isRunning, setIsRunning] = useState(false);
  const hint = disabledText(useProjectDisabledReason(project));

  async function run<Result>(edit: Promise<Result>): Promise<Result> {
    setIsRunning(true);
    const result = await edit;
    setIsRunning(false);
    return result;
  }

  return {run, isRunning, access: {disabled: isRunning || !!hint, hint}};
}
