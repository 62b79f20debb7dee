import { findFreePort } from '../stack/ports';

/** Replaces the developer's addresses with free ports, on which the tests start services that they may kill. */
export default async function assignAddresses(): Promise<void> {
  process.env.MYSQL_URL = `mysql://root@127.0.0.1:${await findFreePort()}`;
  process.env.REDIS_URL = `redis://127.0.0.1:${await findFreePort()}`;
}
