export {conversation} from './conversation';
export * from './posting';
export {refreshRemark, removeRemark, toggleRemarkTask} from './remarkEdits';
export * from './revision';
export {setPostText, unsentPost, usePostText, type Post} from './unsentPosts';
