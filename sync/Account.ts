import type {AuthUser} from '../services/AuthService';
import type {Services} from '../services/Services';
import {createCipher, generateDataKey} from './cipher';
import {removeKeysAndLogos} from './logos';
import {createSerialQueue} from './serialQueue';
import {getUserKeys, SESSION_KEY} from './storageKeys';
import {decryptOrSkip, readText} from './UserStorage';
import type {UserStorage} from './UserStorage';

type AccountServices = Pick<
  Services,
  'storage' | 'secureStorage' | 'mediaStore' | 'crashReporter'
>;

interface AccountRecord {
  email: string;
  openProjectId: string | null;
  /** Server time minus device time, as last measured. */
  clockOffsetMs: number;
}

const getDataKeyName = (userId: string): string => `dataKey.${userId}`;

const readRecord = async (
  userStorage: UserStorage,
): Promise<AccountRecord | null> => {
  const {storage, userId} = userStorage;
  const ciphertext = await readText(storage, getUserKeys(userId).account);
  return decryptOrSkip<AccountRecord>(userStorage, ciphertext);
};

const createUserStorage = (
  {storage, crashReporter}: AccountServices,
  userId: string,
  dataKey: string,
): UserStorage => ({
  userId,
  storage,
  crashReporter,
  cipher: createCipher(dataKey),
});

/** The app's own cached session: it opens without Firebase Auth or a network. */
export class Account {
  readonly userStorage: UserStorage;
  private record: AccountRecord;
  private readonly runSerially = createSerialQueue();

  private constructor(userStorage: UserStorage, record: AccountRecord) {
    this.userStorage = userStorage;
    this.record = record;
  }

  /** Resolves to `null` when signed out; rejects when the keychain is locked. */
  static async restore(services: AccountServices): Promise<Account | null> {
    const userId = await readText(services.storage, SESSION_KEY);
    const dataKey =
      userId && (await services.secureStorage.getItem(getDataKeyName(userId)));
    if (!userId || !dataKey) {
      return null;
    }
    const userStorage = createUserStorage(services, userId, dataKey);
    const record = await readRecord(userStorage);
    return record && new Account(userStorage, record);
  }

  /** Makes `user` the cached session, with any data from an earlier sign-in. */
  static async signIn(
    services: AccountServices,
    user: AuthUser,
  ): Promise<Account> {
    const {storage, secureStorage} = services;
    let dataKey = await secureStorage.getItem(getDataKeyName(user.id));
    if (dataKey === null) {
      // A phone restored from a backup has ciphertext that no key can open.
      await removeKeysAndLogos(services, getUserKeys(user.id).prefix);
      dataKey = generateDataKey();
      await secureStorage.setItem(getDataKeyName(user.id), dataKey);
    }
    const userStorage = createUserStorage(services, user.id, dataKey);
    const account = new Account(userStorage, {
      openProjectId: null,
      clockOffsetMs: 0,
      ...(await readRecord(userStorage)),
      email: user.email,
    });
    await account.updateRecord({});
    await storage.setMany({[SESSION_KEY]: user.id});
    return account;
  }

  static signOut({storage}: AccountServices): Promise<void> {
    return storage.removeMany([SESSION_KEY]);
  }

  /** Removes the key first, so an interruption leaves no row readable. */
  static async erase(services: AccountServices, userId: string): Promise<void> {
    await services.secureStorage.removeItem(getDataKeyName(userId));
    await removeKeysAndLogos(services, getUserKeys(userId).prefix);
  }

  getUser(): AuthUser {
    return {id: this.userStorage.userId, email: this.record.email};
  }

  getRecord(): AccountRecord {
    return this.record;
  }

  updateRecord(patch: Partial<AccountRecord>): Promise<void> {
    const {storage, cipher, userId} = this.userStorage;
    this.record = {...this.record, ...patch};
    const entries = {
      [getUserKeys(userId).account]: cipher.encrypt(this.record),
    };
    return this.runSerially(() => storage.setMany(entries));
  }
}
