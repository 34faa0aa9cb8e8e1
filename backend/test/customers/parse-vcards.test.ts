import { parseContent } from './test-files';

function createCard(version: string, ...lines: string[]): string {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

test.each([
  [
    'quoted-printable UTF-8 with a soft line break',
    createCard('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ren=C3=\r\n=A9e Hale'),
  ],
  ['quoted-printable ISO-8859-1', createCard('2.1', 'N;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Hale;Ren=E9e')],
  ['a folded line and LF line ends', createCard('3.0', 'FN:Renée Ha', ' le').replaceAll('\r', '')],
  ['lower-case names and an empty FN', createCard('3.0', 'fn:', 'n:Hale;Renée;;;')],
  ['a photo that ends in padding', createCard('3.0', 'PHOTO;ENCODING=b:QUJDRA==', 'FN:Renée Hale')],
])('reads the name from a card with %s', async (_, text) => {
  expect((await parseContent(text)).customers).toMatchObject([{ name: 'Renée Hale' }]);
});

test('prefers the mobile to a landline and a fax', async () => {
  const card = createCard(
    '4.0',
    'FN:Nora',
    'TEL;TYPE=fax:020 7946 0201',
    'TEL;TYPE=home:020 7946 0202',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+44-7700-900201',
  );

  expect((await parseContent(card)).customers).toMatchObject([{ phone: '+447700900201' }]);
});

test('unescapes notes', async () => {
  const card = createCard('3.0', 'FN:Nora', 'item1.EMAIL:nora@example.com', 'NOTE:Fade\\, no. 2\\nMornings');

  expect((await parseContent(card)).customers).toMatchObject([
    { email: 'nora@example.com', notes: 'Fade, no. 2\nMornings' },
  ]);
});

test('rejects a damaged card by its position, and reads the others', async () => {
  const text = `${createCard('3.0', 'FN:Nora')}BEGIN:VCARD\r\nFN:Cut off\r\n${createCard('3.0', 'FN:Omar')}`;

  expect(await parseContent(text)).toMatchObject({
    customers: [{ name: 'Nora' }, { name: 'Omar' }],
    rejectedRows: [{ rowNumber: 2, reason: 'unreadable_card' }],
  });
});
