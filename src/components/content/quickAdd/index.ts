export {KeptTitle, type TitleStatus} from './KeptTitle';
export {TitleForm} from './TitleForm';
