import {createScratchDatabase} from '../../../dev/service/scratchDatabase';

/** Ends the run with one line, where every test would otherwise fail with it. */
export default async function requirePostgres() {
  try {
    await (await createScratchDatabase()).drop();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exit(1);
  }
}
