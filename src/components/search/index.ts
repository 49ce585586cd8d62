export {ResultList} from './ResultList';
export {directResultOf, ON_GITHUB} from './searchRows';
export {useOpenResult} from './useOpenResult';
export {useSearch} from './useSearch';
