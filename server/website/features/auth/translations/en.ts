export const en = {
  email: 'Work email',
  emailInvalid: 'Enter an email address, like name@company.com.',
  password: 'Password',
  passwordMissing: 'Enter your password.',
  signedInAs: 'You’re signed in as {{email}}.',
  signIn: { title: 'Sign in', description: 'Manage your company, its people and its channels.' },
  companyPicker: { title: 'Choose a company' },
};
