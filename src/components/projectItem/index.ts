export {ArchivedItems} from './ArchivedItems';
export {ArchivedItemsRow} from './ArchivedItemsRow';
export {RestoreBar} from './RestoreBar';
