const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_KEYBOARD = {
  ...VERBATIM,
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const ADDRESS_KEYBOARD = { ...VERBATIM, inputMode: 'url' } as const;
