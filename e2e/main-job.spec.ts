import { expectProgressOfMainJob, walkMainJob } from './support/main-job';
import { installAndGoOffline } from './support/offline';
import { test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('a learner looks up, reads, saves and reviews, and finds it all after a reload with the network off', async ({
  page,
}) => {
  await walkMainJob(page);
  await installAndGoOffline(page);
  await page.reload();
  await expectProgressOfMainJob(page);
});
