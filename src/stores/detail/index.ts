export * from './barriers';
export {contentDetail} from './contentDetail';
export * from './textEdits';
