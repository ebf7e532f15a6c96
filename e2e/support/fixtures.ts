import { test as base } from '@playwright/test';
import { Account } from './Account';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  account: Account;
  home: { id: string };
  project: { id: string; title: string };
}

export const test = base.extend<Fixtures>({
  async phone({ page, context }, provide) {
    await provide(new Phone(page));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
  async account({ request }, provide) {
    const account = new Account(request);
    await account.signUp();
    await provide(account);
  },
  async home({ account }, provide) {
    await provide(await account.post('/homes', { nickname: 'Main house' }));
  },
  async project({ account, home }, provide) {
    await provide(
      await account.post('/projects', {
        homeId: home.id,
        title: 'Repair the roof',
        status: 'in_progress',
      }),
    );
  },
});

export { expect } from '@playwright/test';
