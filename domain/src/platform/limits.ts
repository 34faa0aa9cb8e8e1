/** Maximum sizes shared by several areas. Forms and callables enforce the same values. */
export const LIMITS = {
  nameLength: 80,
  emailLength: 254,
  notesLength: 2000,
  shortTextLength: 200,
  aboutLength: 2000,
  urlLength: 500,
  amountMinor: 9_999_999_999,
  workersPerShop: 50,
  servicesPerShop: 300,
  productsPerShop: 500,
  categoriesPerShop: 60,
  servicesPerAppointment: 10,
  occurrencesPerSeries: 52,
  appointmentsPerChange: 100,
} as const;
