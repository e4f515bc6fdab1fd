import { awaitAnswer, createObservable } from './emitter';

/** `shareSheet` holds the shared file until `answerRequest()` closes the sheet. */
export function createFakeFileSharing() {
  const shareSheet = createObservable(null);
  const isFailing = createObservable(false);

  return {
    shareSheet,
    isFailing,
    async shareFile(file) {
      if (isFailing.getValue()) {
        throw new Error(`Simulated failure while sharing "${file.fileName}"`);
      }
      await awaitAnswer(shareSheet, file);
    },
    removeSharedFiles: async () => shareSheet.setValue(null),
  };
}

/** `pickerSheet` is answered with a File-like `{ name, size, text() }`, or null to cancel. */
export function createFakeFilePicker() {
  const pickerSheet = createObservable(null);

  return {
    pickerSheet,
    async pickFile() {
      const file = await awaitAnswer(pickerSheet, {});
      return (
        file && {
          name: file.name,
          sizeBytes: file.size,
          readText: () => file.text(),
        }
      );
    },
  };
}
