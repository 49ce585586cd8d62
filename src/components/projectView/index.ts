export * from './ProjectView';
export * from './savedViews/SavedViewList';
export {AfterClaim} from './savedViews/AfterClaim';
