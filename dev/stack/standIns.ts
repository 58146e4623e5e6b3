/** The local stand-ins for the server's outside services: an SMTP inbox and identity providers. */
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from '../signIn';
import { createIdentityProvider } from './identityProvider';
import { findFreePort, LOOPBACK } from './network';

export interface StandIns {
  url: string;
  /** The settings that point the server at the stand-ins. */
  environment: Record<string, string>;
  stop(): void;
}

export async function startStandIns(): Promise<StandIns> {
  const messages: InboxMessage[] = [];
  const smtpPort = await findFreePort();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.unshift({
          to: envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          html: html || '',
        });
        done();
      }, done);
    },
  });
  smtpServer.listen(smtpPort, LOOPBACK);

  const httpPort = await findFreePort();
  const url = `http://${LOOPBACK}:${httpPort}`;
  const identityProvider = await createIdentityProvider(`${url}/dev/identity`);
  const httpServer = createServer((request, response) => {
    if (request.url === '/dev/inbox') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
    } else {
      identityProvider.handleRequest(request, response);
    }
  }).listen(httpPort, LOOPBACK);

  return {
    url,
    environment: { EMAIL_URL: `smtp://${LOOPBACK}:${smtpPort}`, ...identityProvider.environment },
    stop() {
      smtpServer.close();
      httpServer.close().closeAllConnections();
    },
  };
}
