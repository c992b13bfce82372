import { promisify } from 'node:util';
import type { NodemailerError } from 'nodemailer';
import MailComposer, { type MailComposerOptions } from 'nodemailer/lib/mail-composer';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import {
  ChannelFaultError,
  HostUnreachableError,
  MessageRefusedError,
  TemporaryChannelError,
} from '../channels/channel-errors.ts';
import { CONNECTION_TIMEOUT_MS, isTlsErrorCode, type MailEndpoint } from './mail-endpoint.ts';
import { getFailureReason } from './mime/failure-reason.ts';

const RESPONSE_TIMEOUT_MS = 90_000;
const AUTHENTICATION_REQUIRED = 530;

/** For an error after which the server certainly does not have the message. */
function convertSmtpError({ code, originalCode, command, responseCode = 0, response = '' }: NodemailerError): Error {
  const isTemporaryRefusal = responseCode >= 400 && responseCode < 500;
  if (!isTemporaryRefusal && [code, originalCode].some(isTlsErrorCode)) {
    return new ChannelFaultError('insecure_connection');
  }
  if (responseCode === 0) return new HostUnreachableError(`SMTP failed with ${code ?? 'no code'}.`);
  if (responseCode < 500) return new TemporaryChannelError(`SMTP failed with response code ${responseCode}.`);
  if (code === 'EAUTH' || responseCode === AUTHENTICATION_REQUIRED) {
    return new ChannelFaultError('credentials_rejected');
  }

  const reason = getFailureReason(response);
  if (command === 'MAIL FROM' && reason !== 'message_too_large') return new ChannelFaultError('invalid_settings');
  return new MessageRefusedError(reason ?? (command === 'RCPT TO' ? 'recipient_unreachable' : 'rejected'));
}

async function runSmtpSession<TResult>(
  { host, port, servername, security, username, password }: MailEndpoint,
  operation: (connection: SMTPConnection) => Promise<TResult>,
): Promise<TResult> {
  const connection = new SMTPConnection({
    host,
    port,
    servername,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
  });
  const connectionFailure = new Promise<never>((_resolve, reject) => connection.on('error', reject));

  async function runCommands(): Promise<TResult> {
    await promisify(connection.connect.bind(connection))();
    if (username && password) await promisify(connection.login.bind(connection))({ user: username, pass: password });
    return operation(connection);
  }

  try {
    return await Promise.race([connectionFailure, runCommands()]);
  } finally {
    connection.close();
  }
}

export async function testSmtpLogin(endpoint: MailEndpoint): Promise<void> {
  if (endpoint.username && !endpoint.password) throw new ChannelFaultError('credentials_rejected');
  try {
    await runSmtpSession(endpoint, () => Promise.resolve());
  } catch (error) {
    throw convertSmtpError(error as NodemailerError);
  }
}

/** Returns the recipients that the server refused while it accepted others. */
export async function sendSmtpMessage(endpoint: MailEndpoint, mail: MailComposerOptions): Promise<string[]> {
  const mimeMessage = new MailComposer(mail).compile();
  const content = mimeMessage.createReadStream();
  try {
    const { rejected } = await runSmtpSession(endpoint, (connection) =>
      promisify(connection.send.bind(connection))(mimeMessage.getEnvelope(), content),
    );
    return rejected;
  } catch (error) {
    const smtpError = error as NodemailerError;
    // Once the whole message is written, only the server's reply can tell that it was not accepted.
    const isOutcomeUnknown = content.readableEnded && smtpError.responseCode === undefined;
    throw isOutcomeUnknown ? smtpError : convertSmtpError(smtpError);
  }
}
