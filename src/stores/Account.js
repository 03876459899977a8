import {ApiClient} from '../api/ApiClient';
import {applySignIn} from './account/account_state';
import {Entitlement} from './account/Entitlement';

/** Sign-in, sign-out and account deletion. Its actions reject with the errors of `ApiClient`. */
export const Account = Entitlement.named('Account').actions(self => {
  const createClient = token =>
    new ApiClient({baseUrl: self.services.config.apiUrl, token});

  return {
    start() {
      self.startEntitlementRefresh();
    },
    requestCode: email =>
      createClient().sendRequest('POST', '/auth/code', {json: {email}}),
    async signIn(email, code) {
      await self.startSession(
        await createClient().sendRequest('POST', '/auth/verify', {
          json: {email, code},
        }),
      );
    },
    /** Takes the response of `POST /auth/verify`. Resolves once that user's database is open. */
    async startSession({token, ...account}) {
      await self.saveSession({userId: account.userId, token}, state =>
        applySignIn(state, account),
      );
      await self.root.openDatabase();
    },
  };
});
