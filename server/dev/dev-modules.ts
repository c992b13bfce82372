import type { ServerModule } from '../src/infrastructure/server-module.ts';
import { devPageModule } from './dev-page/dev-page.module.ts';
import { emailPanelModule } from './email/email-panel.module.ts';
import { mailPanelModule } from './mail/mail-panel.module.ts';
import { shopModule } from './shop/shop.module.ts';
import { testCompaniesModule } from './test-companies.module.ts';
import { whatsappPanelModule } from './whatsapp/whatsapp-panel.module.ts';

/** Pages and routes under /dev/, which only the dev entry serves. */
export const devModules: ServerModule[] = [
  // Used by the browser tests.
  testCompaniesModule,
  // The sample shop page with the web chat widget.
  shopModule,
  devPageModule,
  emailPanelModule,
  whatsappPanelModule,
  mailPanelModule,
];
