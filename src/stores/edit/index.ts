export {
  askedContent,
  askedItem,
  pendingStepsOf,
  useAskedItem,
  useIsPending,
  usePendingSteps,
} from './editStore';
export {runIntent, runStep, toOutcome} from './runIntent';
export {
  defineStep,
  nothingToSend,
  type EditTarget,
  type Intent,
  type IntentResult,
  type PlannedStep,
  type Step,
  type StepMaker,
} from './step';
export {toastWithUndo} from './undo';
