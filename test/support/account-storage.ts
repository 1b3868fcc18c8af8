import {
  getAccountStoreId,
  getEncryptionKeyName,
} from '../../app/state/persistence/store-registry';

export function readEncryptionKey({ ports }, { session }) {
  return ports.secrets.get(getEncryptionKeyName(session.subject));
}

/** Opens the account's store on `phone` directly, bypassing the app. */
export async function openRawStore(phone, account) {
  const storeId = getAccountStoreId(account.session.subject);
  return phone.ports.storage.openStore(storeId, await readEncryptionKey(phone, account));
}
