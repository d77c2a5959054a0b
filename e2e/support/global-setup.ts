import { startApp } from './server';

export default async function globalSetup() {
  const app = await startApp();
  // The database starts in the background, and should not compete with the first tests.
  await fetch(`${app.address}/health`);
  process.env.E2E_ADDRESS = app.address;
  return app.stop;
}
