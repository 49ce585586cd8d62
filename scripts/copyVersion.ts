import {copyVersionToXcode} from './release/version';

copyVersionToXcode();
