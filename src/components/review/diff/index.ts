export {DiffList} from './DiffList';
export {DiffStat} from './DiffStat';
