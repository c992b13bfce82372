export const en = {
  menu: 'Menu',
  companies: 'Your companies',
  createCompany: 'Create a company',
  preferences: 'Theme and language',
  theme: 'Theme',
  colorSchemes: { auto: 'Same as device', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  openApp: {
    introduction: 'This website is where admins and managers set things up.',
    title: 'Your work is in the Kontor app',
    description: 'Open the app on your phone and sign in as {{email}}.',
    action: 'Open the app',
  },
  notFound: {
    title: 'This page isn’t available',
    description: 'The link may be out of date, or your role may not include it.',
    action: 'Go to the start',
  },
  crash: { title: 'Something went wrong', description: 'Reload the page to carry on.', reload: 'Reload' },
};
