export {buildPreview as default} from '../../../dev/browser/preview';
