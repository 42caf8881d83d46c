export const sharing = {
  shareText: async ({ message }) => window.alert(`On a phone, this shares:\n\n${message}`),

  /** Downloads the file that the phone would hand to its share sheet. */
  async shareTextFile({ fileName, text, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
