export {PageView} from './PageView';
export {PeopleChips} from './PeopleChips';
export {ShareButton} from './ShareButton';
export {SinceButton} from './SinceButton';
export {StandUpNotices} from './StandUpNotices';
export {StandUpRow} from './StandUpRow';
