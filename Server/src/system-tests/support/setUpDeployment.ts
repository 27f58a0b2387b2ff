import { after } from 'node:test';

import { createDeployment } from '@tapsake/dev/testing/createDeployment';

/** Creates a deployment, and removes it after the calling file or test. */
export async function setUpDeployment() {
  const deployment = await createDeployment();
  after(() => deployment.stop());
  return deployment;
}
