/** Fakes the timers and `Date`. Promise callbacks and `setImmediate` still run by themselves. */
export const installFakeTimers = () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
};
