export {DraftCard} from './DraftCard';
export {DraftSheet} from './DraftSheet';
export {ThreadOutline, ThreadView} from './ThreadView';
