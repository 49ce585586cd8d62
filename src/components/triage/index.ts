export {DecisionBar} from './DecisionBar';
export {TriageActions} from './TriageActions';
export {TriageBody} from './TriageBody';
export {TriageRow} from './TriageRow';
export {positionText} from './wording';
