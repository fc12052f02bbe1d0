// `npm run dev:reset`: the next `npm run dev` starts from new sample data.

import { dropDatabase } from './database';
import { getDevEnvironment } from './environment';
import { runScript } from './run-script';

runScript(async () => {
  await dropDatabase(getDevEnvironment().databaseUrl);
  console.log('Dropped the development database. "npm run dev" creates it again.');
});
