export * from './completions';
export {conversation} from './conversation';
export * from './posting';
export {refreshRemark, removeRemark, toggleRemarkTask} from './remarkEdits';
export * from './review';
export * from './revision';
export {setPostText, unsentPost, usePostText} from './unsentPosts';
