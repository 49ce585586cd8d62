export {DraftCard} from './DraftCard';
export {DraftSheet} from './DraftSheet';
export {ThreadView} from './ThreadView';
