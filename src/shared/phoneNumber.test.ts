import { buildPhoneUrl } from './phoneNumber';

it.each([
  ['800-555-0134', 'tel:8005550134'],
  ['1 (800) 555.0134', 'tel:18005550134'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['Members: 800-555-0134, option 2', 'tel:8005550134'],
  ['800-555-0134 ext. 12', 'tel:8005550134'],
  ['800-555-0134 800-555-0178', 'tel:8005550134'],
  ['See the back of the card', null],
  ['1-800-MEDICARE', null],
  ['', null],
])('converts %j to %j', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});
