/** One entry per device and push, for the whole test file. */
export const sentPushes = [];

export const fakePushSender = {
  sendPush: ({ devices, message }) => {
    sentPushes.push(...devices.map((device) => ({ ...device, message })));
  },
};
