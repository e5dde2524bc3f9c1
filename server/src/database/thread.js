import { workerData } from 'piscina';
import { connect } from './connect.js';

const database = await connect(workerData, workerData.purpose);

export default async function run({ moduleUrl, name, input }) {
  try {
    const module = await import(moduleUrl);
    return { result: await module[name](database, input) };
  } catch ({ message, code, stack }) {
    // An error that is thrown across threads loses its code.
    return { failure: { message, code, stack } };
  }
}
