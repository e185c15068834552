import type { Clock } from '@/services';

import { TEST_EMAIL } from '../test-login';
import { Account } from './account';
import type { Reading } from './builders';
import { READINGS } from './readings';

/** The state behind the in-memory API's routes. */
export class Backend {
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  readonly photosByScanId = new Map<string, Blob>();
  /** The result of each upload, whatever its photo shows. */
  nextReading: Reading = READINGS.twoHourLimit;

  constructor(readonly clock: Clock) {}

  /** Creates the account if it does not exist. */
  getAccount(email = TEST_EMAIL): Account {
    const account = this.accountsByEmail.get(email) ?? new Account(email, this.clock);
    this.accountsByEmail.set(email, account);
    return account;
  }

  /** Returns the new session's token. */
  createSession(account: Account): string {
    const token = crypto.randomUUID();
    this.accountsByToken.set(token, account);
    return token;
  }
}
