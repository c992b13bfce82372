export const en = {
  send: 'Send',
  newMessages: 'New messages',
  jumpToLatest: 'Jump to the latest message',
  tooLong: 'A message can have up to {{maxLength, number}} characters. This one has {{length, number}}.',
  status: {
    queued: 'Queued',
    sending: 'Sending',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Not sent',
  },
  discard: {
    title: 'Discard this message?',
    message: 'It hasn’t been sent, and it can’t be brought back.',
    confirm: 'Discard message',
  },
} as const;
