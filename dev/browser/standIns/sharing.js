export const sharing = {
  shareText: async ({ message }) => window.alert(`On a phone, this shares:\n\n${message}`),
};
