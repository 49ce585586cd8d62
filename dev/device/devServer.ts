import axios from 'axios';
import type {Addresses} from '../../src/native/services';

export const DEV_SERVER = 'http://127.0.0.1:8080';

export async function fetchAddresses(): Promise<Addresses> {
  try {
    return (await axios.get<Addresses>(`${DEV_SERVER}/addresses.json`)).data;
  } catch {
    throw new Error(`Nothing answers at ${DEV_SERVER}. Start \`npm run dev\`.`);
  }
}
