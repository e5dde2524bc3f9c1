import { authenticateAccount } from './accounts/accountTokens.js';
import { findGymKey } from './roster/gymKeys.js';
import { authenticateTablet, authenticateUploader } from './tablets/tabletTokens.js';

const account = async (context, { bearer }) => ({
  account: await authenticateAccount(context, bearer),
});

const tablet = async (context, credentials) => ({
  tablet: await authenticateTablet(context, credentials),
});

/** For each kind of caller, turns a request's credentials into `request.caller`, or refuses. */
export const IDENTIFY = {
  anyone: () => ({}),
  account,
  accountOrNobody: (context, credentials) =>
    credentials.bearer === undefined ? {} : account(context, credentials),
  async accountOrGymKey(context, credentials) {
    const gymKey = await findGymKey(context, credentials.bearer);
    return gymKey ? { gymKey } : account(context, credentials);
  },
  tablet,
  accountOrTablet: (context, credentials) =>
    (credentials.tabletToken ? tablet : account)(context, credentials),
  uploader: authenticateUploader,
};
