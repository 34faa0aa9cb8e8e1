import { importFieldSchema, normalizeName, type ImportField } from '@chairday/domain';

function createWordSet(text: string): Set<string> {
  return new Set(normalizeName(text).split(' '));
}

/** A title of only one of these words heads the names. Beside other words, it is ignored. */
const PERSON_WORDS = createWordSet(
  'client cliente clients customer customers contact contacto contato guest kunde kunden klant klient klienta kund زبون الزبون عميل العميل',
);

/** Ignored, so that "Phone 1 - Value", "N° de téléphone" and "Client's e-mail address" reduce to their subject. */
const FILLER_WORDS = createWordSet(`
  value number numbers num no nr n numero nummer numer address adresse adres indirizzo direccion endereco correo
  primary main preferred required optional principal the of de du des del di do da y et and und e i رقم عنوان و
`);

/** The subjects that name each field, without spaces. */
const FIELD_SUBJECTS: Record<ImportField, string> = {
  name: `name names fullname displayname firstlastname namesurname nom nomcomplet nomprenom prenomnom kundenname
    vollständigername vornachname nombre nombrecompleto nombreapellidos nome nomecompleto nomecognome nominativo naam
    volledigenaam klantnaam navn namn nimi nazwa imięnazwisko nume adsoyad adısoyadı όνομα ονοματεπώνυμο имя фио
    اسم الاسم الاسمالكامل الاسمبالكامل الاسمواللقب`,
  first_name: `first firstname fname givenname forename middlename additionalname prénom prénoms deuxièmeprénom vorname
    weiterevornamen primernombre nomepróprio primeironome voornaam tussenvoegsel fornavn förnamn etunimi imię jméno
    prenume keresztnév adı الاسمالأول الاسمالشخصي`,
  last_name: `last lastname lname surname familyname nomfamille nachname familienname apellido apellidos cognome apelido
    sobrenome achternaam efternavn etternavn efternamn sukunimi nazwisko příjmení vezetéknév soyad soyadı επώνυμο фамилия
    اللقب النسب اسمالعائلة الاسمالأخير الاسمالعائلي`,
  mobile: `mobile mob mobilephone phonemobile mobiletel telmobile cell cellphone cellular gsm whatsapp portable
    telportable téléphoneportable téléphonemobile cellulaire handy handynummer mobil mobilnummer mobiltelefon natel móvil
    teléfonomóvil celular cellulare telefonocellulare telemóvel mobiel mobiele mobieletelefoon komórka telefonkomórkowy
    ceptelefonu κινητό جوال الجوال موبايل الموبايل المحمول النقال الهاتفالمحمول الهاتفالجوال الهاتفالنقال واتساب`,
  phone: `phone phones ph phonenumber telephone tel landline homephone phonehome workphone businessphone otherphone
    dayphone nightphone daytimephone eveningphone fixe telfixe téléphonefixe téléphonedomicile téléphonebureau telefon
    telefonnummer rufnummer festnetz telefonprivat telefongeschäftlich teléfono teléfonofijo telf tlf tfno telefone
    telefoon telefoonnummer telefonu puhelin τηλέφωνο телефон هاتف الهاتف تلفون التلفون التليفون`,
  email: `email emails mail emailaddress emailadresse emailadres mailadresse courriel courrierélectronique messagerie
    électronique electrónico postaelettronica epost eposta post sähköposti بريد البريد البريدالإلكتروني بريدإلكتروني
    إيميل الإيميل`,
  notes: `note notes comment comments remark remarks memo internalnotes staffnotes staffalert commentaire commentaires
    remarque remarques observations notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar nota notas
    comentarios observaciones observações commenti notitie notities opmerking opmerkingen notatka notatki uwagi
    anteckningar notlar σημειώσεις заметки ملاحظة ملاحظات الملاحظات`,
};

const FIELDS_BY_SUBJECT = new Map(
  importFieldSchema.options.flatMap((field) =>
    [...createWordSet(FIELD_SUBJECTS[field])].map((subject) => [subject, field] as const),
  ),
);

const MAX_TITLE_LENGTH = 60;

/** The field that a column title names, whatever its case, accents, punctuation and numbering. */
export function findTitleField(title: string): ImportField | null {
  if (title.length > MAX_TITLE_LENGTH) return null;
  const spacedTitle = title.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/\d/g, ' ');
  const words = normalizeName(spacedTitle).split(' ');
  const subject = words.filter((word) => !PERSON_WORDS.has(word) && !FILLER_WORDS.has(word)).join('');
  if (subject !== '') return FIELDS_BY_SUBJECT.get(subject) ?? null;
  if (words.join(' ').startsWith('contact n')) return 'phone';
  return PERSON_WORDS.has(normalizeName(title)) ? 'name' : null;
}
