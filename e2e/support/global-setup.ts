import { startApp } from './server';

export default async function globalSetup() {
  const app = await startApp();
  process.env.E2E_ADDRESS = app.address;
  return app.stop;
}
