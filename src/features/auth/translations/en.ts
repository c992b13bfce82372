export const en = {
  title: 'Sign in to Kontor',
  subtitle: 'Your customers and your team, in one place.',
  email: 'Work email',
  password: 'Password',
  submit: 'Sign in',
  invalidEmail: 'Enter an email like name@example.com',
  missingPassword: 'Enter your password',
  noCompany: 'Set up your company on the website first',
  companyPicker: { title: 'Choose a company', subtitle: 'You can switch at any time from More.' },
} as const;
