import { ensurePhoneAssets } from './tasks/phone-assets';
import { main, runExpo } from './tasks/shell';

main(async () => {
  await ensurePhoneAssets();
  const args = process.argv.slice(2);
  await runExpo(args.length ? args : ['start']);
});
