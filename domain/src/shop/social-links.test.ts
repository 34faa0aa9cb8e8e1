import { formatSocialLink, parseSocialLink, type SocialNetwork } from './social-links';

test.each<[SocialNetwork, string, string | null]>([
  ['instagram', '@north.side', 'https://www.instagram.com/north.side'],
  ['instagram', 'northside', 'https://www.instagram.com/northside'],
  ['instagram', 'instagram.com/northside', 'https://instagram.com/northside'],
  ['tiktok', 'northside', 'https://www.tiktok.com/@northside'],
  ['facebook', 'HTTP://facebook.com/profile.php?id=1', 'http://facebook.com/profile.php?id=1'],
  ['website', 'northside.example', 'https://northside.example'],
  ['website', 'northside', null],
  ['website', 'javascript:alert(1)', null],
  ['website', 'ftp://northside.example', null],
  ['website', 'https://user@northside.example', null],
  ['instagram', 'two words', null],
])('parseSocialLink reads the %s text "%s" as %s', (network, text, expected) => {
  expect(parseSocialLink(network, text)).toBe(expected);
});

test.each<[SocialNetwork, string, string]>([
  ['tiktok', 'https://www.tiktok.com/@northside', '@northside'],
  ['facebook', 'https://www.facebook.com/profile.php?id=1', 'https://www.facebook.com/profile.php?id=1'],
  ['website', 'https://northside.example/book', 'northside.example/book'],
  ['website', 'http://northside.example', 'http://northside.example'],
])('formatSocialLink shows the %s address %s as %s', (network, url, expected) => {
  expect(formatSocialLink(network, url)).toBe(expected);
});
