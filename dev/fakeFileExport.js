/** The preview's `fileExport`: downloads the file in place of opening a share sheet. */
export const fakeFileExport = {
  shareJson: async ({ fileName, json }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  // A download leaves no file in the app.
  deleteFiles: () => {},
};
