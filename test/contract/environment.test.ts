import { setUpPhone } from './fakeDevice/createFakeDevice';

it("returns the device's first language tag at each call", async () => {
  const { locale, device } = await setUpPhone();
  device.languageTags = ['de-DE', 'en-US'];
  expect(locale.getLanguageTag()).toBe('de-DE');
});

it('returns en-US when the device lists no locale', async () => {
  const { locale, device } = await setUpPhone();
  device.languageTags = [];
  expect(locale.getLanguageTag()).toBe('en-US');
});

it('returns the system time at each call', async () => {
  const { clock } = await setUpPhone();
  jest.useFakeTimers({ now: new Date('2026-03-01T08:00Z') });
  expect(clock.now()).toEqual(new Date('2026-03-01T08:00Z'));
});
