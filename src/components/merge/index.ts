export {MergeBox} from './MergeBox';
export {WriteButton} from './WriteButton';
