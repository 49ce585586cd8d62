import type {Sprint} from '../../../domain/planning/sprints';
import type {Planning} from '../../../stores/planning/usePlanning';

export interface SprintProps {
  planning: Planning;
  sprint: Sprint;
}

export interface SprintSheetProps extends SprintProps {
  onClose(): void;
}
