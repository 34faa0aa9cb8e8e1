import { isSameShopName } from './shop-name';

test.each([
  [' joe’s  BARBERS ', true],
  ['Joes Barbers', false],
  ['', false],
])('isSameShopName for "%s" is %s', (typedName, expected) => {
  expect(isSameShopName(typedName, "Joe's Barbers")).toBe(expected);
});
