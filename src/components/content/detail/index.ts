export {ItemDetail} from './ItemDetail';
export {TopBarActions} from './TopBarActions';
