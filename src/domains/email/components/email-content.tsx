import type { ReactElement } from 'react';
import type { CustomerMessage } from '@/infrastructure/api/generated';
import { EmailHeading } from './email-heading';
import { EmailSections } from './email-sections';

/** The email part of a bubble. `details.email.sections`, where present, takes the place of the body. */
export function EmailContent({ message }: { message: CustomerMessage }): ReactElement | null {
  const {
    id,
    direction,
    deliveryState,
    isAutomatic,
    details: { email },
  } = message;
  if (!email) return null;
  return (
    <>
      <EmailHeading
        email={email}
        isAutomatic={isAutomatic}
        isOnFill={direction === 'out' && deliveryState !== 'failed'}
      />
      {email.sections && <EmailSections key={id} sections={email.sections} />}
    </>
  );
}
