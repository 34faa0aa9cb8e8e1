import { createCustomer, createCustomersCsv } from '@chairday/domain';
import { parseContent } from './test-files';

const NORA = { name: 'Nora Hale', phone: '+447700900201', email: null, notes: '' };

describe('file forms', () => {
  test.each([
    ['commas', 'Name,Phone\nNora Hale,07700 900201\n'],
    ['semicolons under a title with commas', 'Clients, all, 2027\n\nName;Phone\nNora Hale;07700 900201'],
    ['tabs and CR line ends', 'Name\tPhone\rNora Hale\t07700 900201\r'],
    ['a byte order mark and a sep line', '\ufeffsep=|\r\nName|Phone\r\nNora Hale|07700 900201\r\n'],
    ['empty rows, columns and padding', ',,\n, NAME , PHONE \n,,\n, Nora Hale , 07700 900201 \n\n'],
    ['a repeated header, a rule and a total', 'Name,Phone\n-----\nNora Hale,07700 900201\nName,Phone\nTotal,1'],
    ['no header', 'Nora Hale,07700 900201'],
    ['an unknown title over the phones', 'Name,Reach at\nNora Hale,07700 900201'],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseContent(text)).toMatchObject({ customers: [NORA], rejectedRows: [] });
  });

  test.each([
    ['UTF-16', Buffer.from('\ufeffNom\tNotes\nHélène Cœur\tn’aime pas la tondeuse', 'utf16le')],
    ['windows-1252', Buffer.from('Nom;Notes\nH\xe9l\xe8ne C\x9cur;n\x92aime pas la tondeuse', 'latin1')],
    ['decomposed UTF-8', Buffer.from('Nom;Notes\nHélène Cœur;n’aime pas la tondeuse'.normalize('NFD'))],
  ])('decodes %s', async (_, bytes) => {
    expect((await parseContent(bytes)).customers).toMatchObject([
      { name: 'Hélène Cœur', notes: 'n’aime pas la tondeuse' },
    ]);
  });
});

describe('column titles', () => {
  test.each([
    'First Name,Last Name,Mobile Number,Email,Note',
    'Firstname,Lastname,Cell Phone,E-mail Address,Comments',
    'Given Name,Family Name,Phone 1 - Value,E-mail 1 - Value,Notes',
    'customer_first_name,customerLastName,PHONE_NUMBER,Email Address,Memo',
    'Prénom,Nom,N° de téléphone,Adresse e-mail,Remarques',
    'Vorname,Name,Handynummer,E-Mail-Adresse,Bemerkung',
    'Nombre,Apellidos,Teléfono móvil,Correo electrónico,Observaciones',
    'Nome,Cognome,Cellulare,Indirizzo email,Note',
    'Voornaam,Achternaam,Telefoonnummer,E-mailadres,Opmerkingen',
    'Imię,Nazwisko,Numer telefonu,Adres e-mail,Uwagi',
    'الاسم الأول,اسم العائلة,رقم الجوال,البريد الإلكتروني,ملاحظات',
  ])('recognises %s', async (header) => {
    const { customers } = await parseContent(`${header}\nNora,Hale,07700 900201,Nora@Example.com,No. 2`);

    expect(customers).toEqual([{ ...NORA, email: 'nora@example.com', notes: 'No. 2' }]);
  });

  test('prefers the mobile, and ignores ids, faxes and company names', async () => {
    const header = 'Client ID,Company Name,Full Name,First Name,Business Fax,Home Phone,Mobile Phone';
    const row = '2079460201,Hale Ltd,Nora Hale,Nora,020 7946 0202,020 7946 0203,07700 900201';

    expect((await parseContent(`${header}\n${row}`)).customers).toEqual([NORA]);
  });

  test('refuses a file whose name column is ambiguous', async () => {
    await expect(parseContent('Hale,Nora,07700 900201')).rejects.toMatchObject({ reason: 'file_name_column_missing' });
  });

  test('follows a corrected mapping', async () => {
    const mapping = { has_header: false, fields: ['last_name' as const, 'first_name' as const, 'phone' as const] };

    expect((await parseContent('Hale,Nora,07700 900201', { mapping })).customers).toEqual([NORA]);
  });
});

describe('rows', () => {
  test.each([
    '7700900201',
    '447700900201',
    '7700900201.0',
    '7.700900201E+09',
    '"7,700,900,201"',
    "'07700900201",
    '"=""07700900201"""',
    '07700 900201 ::: 07700 900202',
    '07700 900201 / 07700 900202',
    'Mob: 07700 900201',
  ])('reads the phone cell %s', async (cell) => {
    expect((await parseContent(`Name,Phone\nNora Hale,${cell}`)).customers).toEqual([NORA]);
  });

  test.each(['', 'N/A', '-', '0'])('reads the phone cell "%s" as no phone', async (cell) => {
    expect((await parseContent(`Name,Phone\nNora Hale,${cell}`)).customers).toEqual([{ ...NORA, phone: null }]);
  });

  test.each([
    ['missing_name', ',07700 900201,'],
    ['name_too_long', `${'a'.repeat(81)},,`],
    ['invalid_phone', 'Nora Hale,0770,'],
    ['rounded_phone', 'Nora Hale,7.7009E+09,'],
    ['notes_too_long', `Nora Hale,,${'a'.repeat(2001)}`],
    ['extra_cells', 'Hale, Nora,07700 900201,No. 2'],
  ])('rejects a row with the reason %s', async (reason, row) => {
    expect((await parseContent(`Name,Phone,Notes\n${row}`)).rejectedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });

  test('numbers rows as a spreadsheet does, with empty rows and line breaks in cells', async () => {
    const { rejectedRows } = await parseContent('Clients\n\nName,Notes\nNora Hale,"one\ntwo"\n\n,orphan');

    expect(rejectedRows).toEqual([{ rowNumber: 6, reason: 'missing_name', text: 'orphan' }]);
  });

  test('moves an invalid e-mail address into the notes', async () => {
    const { customers } = await parseContent('Name,Email\nNora Hale,nora@example');

    expect(customers).toMatchObject([{ email: null, notes: 'nora@example' }]);
  });
});

describe('refusals', () => {
  test.each([
    ['file_empty', ''],
    ['file_empty', 'Name,Phone\n'],
    ['file_unreadable', '%PDF-1.7\n1 0 obj'],
    ['file_unreadable', Buffer.from('d0cf11e0a1b11ae1000000003e000300feff09000600000001000000', 'hex')],
    ['file_too_large', Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['file_too_many_rows', `Name\n${'Nora\n'.repeat(50_001)}`],
    ['file_too_many_columns', `Name${',x'.repeat(500)}`],
  ])('case %# is refused with %s', async (reason, content) => {
    await expect(parseContent(content)).rejects.toMatchObject({ reason });
  });

  test('an unmatched quote is refused with its row number', async () => {
    await expect(parseContent('Name,Notes\nNora Hale,"open\nOmar Reed,')).rejects.toMatchObject({
      reason: 'file_unmatched_quote',
      details: { row_number: 2 },
    });
  });

  test('50,000 rows are accepted', async () => {
    expect((await parseContent(`Name\n${'Nora\n'.repeat(50_000)}`)).customers).toHaveLength(50_000);
  });
});

test('exported customers import back unchanged', async () => {
  const expected = [
    { name: 'Zoë "Z" O\'Neill, Jr.', phone: '+4915100000142', email: 'zoe+cuts@example.com', notes: 'one;two\nthree' },
    { name: '=SUM(A1)', phone: null, email: null, notes: "'-5 mm" },
    { name: 'محمد الأمين', phone: '+22222123456', email: null, notes: 'N/A' },
  ];
  const customers = expected.map((details) => createCustomer({ ...details, id: 'id', is_guest: false }, 0));
  const text = createCustomersCsv(customers, { timezone: 'UTC', currency: 'GBP' }, (column) => column);

  expect((await parseContent(text)).customers).toEqual(expected);
});
