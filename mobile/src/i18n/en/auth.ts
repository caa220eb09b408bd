export const auth = {
  product: 'Barbershop',
  pitch: 'Your chairs, clients and takings, in one hand.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{count}} characters',
  showPassword: 'Show what I type',
  hidePassword: 'Hide what I type',
  server: 'Server address',
  serverHint: 'Whoever set up your shop’s server has it',
  serverExample: 'book.example.com',
  login: {
    title: 'Welcome back',
    action: 'Sign in',
    prompt: 'Have an account?',
  },
  signup: {
    title: 'Create your account',
    action: 'Sign up',
    prompt: 'New here?',
  },
  reset: {
    open: 'Forgot your password?',
    title: 'Reset password',
    ask: 'Enter your account’s e-mail to get a code.',
    send: 'Get a code',
    haveCode: 'I already have a code',
    mailed:
      'If that e-mail has an account, a code is on its way. It works once and expires soon.',
    noMail:
      'This server sends no mail. Ask whoever runs it for a code: they make one with “barbershop reset-code”.',
    code: 'Code',
    newPassword: 'New password',
    confirm: 'Set password and sign in',
    again: 'Get a new code',
  },
  finding: {
    title: 'Opening your shop',
    offline: 'Waiting for a connection',
    offlineHint:
      'This phone has no copy of your shop yet. It will open by itself once the server answers.',
  },
} as const;
