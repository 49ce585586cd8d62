export * from './DecisionBar';
export * from './TriageActions';
export * from './TriageBody';
export * from './TriageRow';
export {positionText} from './wording';
