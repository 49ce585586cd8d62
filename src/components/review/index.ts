export {ChangesView} from './ChangesView';
export {ReviewBar} from './ReviewBar';
export {ReviewSection} from './ReviewSection';
export {useChanges} from './useChanges';
