export {EditUpdateForm} from './EditUpdateForm';
export {LatestUpdate} from './LatestUpdate';
export {NewUpdateForm} from './NewUpdateForm';
export {StatusUpdatesRow} from './StatusUpdatesRow';
export {UpdateCard} from './UpdateCard';
export {useNewUpdate} from './useNewUpdate';
