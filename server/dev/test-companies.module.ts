import { randomUUID } from 'node:crypto';
import type { ServerModule } from '../src/infrastructure/server-module.ts';
import { getSmtpSink, SINK_HOST } from './email/smtp-sink.ts';
import { SEED_PASSWORD, seedAccounts } from './seed/accounts.seed.ts';
import { seedContent } from './seed/seed.ts';

/** Gives each browser test its own copy of the sample company. `?content=true` adds the sample records. */
export const testCompaniesModule: ServerModule = {
  mountHandlers: (app, runtime) => {
    app.post('/dev/companies', async (request, response) => {
      const seed = await seedAccounts(runtime, `.${randomUUID().slice(0, 6)}`);
      if (request.query.content === 'true') await seedContent(seed);
      response.json({
        id: seed.company.id,
        widgetKey: seed.webchatChannel.widgetKey,
        password: SEED_PASSWORD,
        members: seed.members,
        teams: seed.teams,
        emailWithoutCompany: seed.emailWithoutCompany,
        smtpServer: { host: SINK_HOST, port: (await getSmtpSink()).port },
        conversationIds: Object.fromEntries(seed.conversationIds),
      });
    });
  },
};
