export {DirectoryList} from './DirectoryList';
export {FollowStar} from './FollowStar';
export {DirectoryPicker, ProjectPicker} from './ProjectPicker';
