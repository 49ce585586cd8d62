import {linkTargetOf} from '../../domain/links/linkTarget';
import {useSession} from '../auth/sessionStore';
import type {AppScope} from '../scope';

/** The accounts, besides the one on screen, on whose host the link leads to a screen. */
export const otherAccountsFor = (app: AppScope, url: string) =>
  useSession
    .of(app)
    .getState()
    .otherAccounts.filter(({webUrl}) => linkTargetOf(url, webUrl));
