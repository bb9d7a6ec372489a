export const PLACEHOLDERS = {
  name: '[NAME]',
  id: '[ID]',
  birthDate: '[DOB]',
  address: '[ADDRESS]',
  phone: '[PHONE]',
  email: '[EMAIL]',
} as const;

export type IdentifierKind = keyof typeof PLACEHOLDERS;
