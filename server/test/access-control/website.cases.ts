export const accessCases = {
  logInBrowser: 'public',
  refreshBrowserSession: 'public',
  logOutBrowser: 'public',
  selectBrowserCompany: (owner) => ({ body: { companyId: owner.id } }),
};
