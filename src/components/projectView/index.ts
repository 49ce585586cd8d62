export {ProjectView} from './ProjectView';
export {SavedViewList} from './savedViews/SavedViewList';
export {AfterClaim} from './savedViews/AfterClaim';
