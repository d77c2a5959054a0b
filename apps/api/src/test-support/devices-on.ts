import type { OnboardingChoices } from '@mandarin/study/profile';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema';
import { newCredentials } from './api-user';
import { Device } from './device';
import { Network } from './network';
import type { standInOn } from './stand-in';

/** Makes devices that talk to this stand-in and follow its clock. */
export function devicesOn(api: ReturnType<typeof standInOn>) {
  const newDevice = (choices?: Partial<OnboardingChoices>, skewMs = 0) =>
    Device.onboarded(new Network(api.send), () => api.services.now().getTime() + skewMs, choices);

  async function signedUp(skewMs = 0) {
    const credentials = newCredentials();
    const phone = await newDevice({}, skewMs);
    await phone.enter('sign-up', credentials);
    phone.network.paths.length = 0;
    const { accountId } = (await phone.keptLink.read())!;
    const onServer = async () => {
      const fresh = await newDevice();
      await fresh.enter('sign-in', credentials);
      return fresh.records();
    };
    const sessionCount = () => api.services.db.$count(sessions, eq(sessions.accountId, accountId));
    return { phone, credentials, accountId, onServer, sessionCount };
  }

  return { newDevice, signedUp };
}
